import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from './Tag';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLabelList } from '../../hooks/useLabelList';
import { useServices } from '../../hooks/useServices';
import { getNextOccurrence } from '../../model/reminders';
import { getTrashDaysLeft, type NoteSummary } from '../../model/summary';
import { space } from '../../theme/tokens';

const MAX_LABEL_COUNT = 3;

interface NoteTagsProps {
  note: NoteSummary;
  showsArchived: boolean;
}

export function NoteTags({ note, showsArchived }: NoteTagsProps): ReactNode {
  const { t } = useTranslation();
  const labels = useLabelList().filter((label) => note.labelIds.includes(label.id));
  const now = useServices().database.getTime();

  const dates = useDateFormatter();
  const reminderTime = getNextOccurrence(note.reminder, now);

  const tags = [
    note.deletedAt !== null && (
      <Tag
        key="trash"
        icon="clock"
        label={t('trash.daysLeft', { count: getTrashDaysLeft(note.deletedAt, now) })}
      />
    ),
    showsArchived && note.archived && (
      <Tag key="archived" icon="archive" label={t('note.archived')} />
    ),
    note.date && <Tag key="date" icon="calendar" label={dates.formatNoteDate(note.date)} />,
    reminderTime && (
      <Tag key="reminder" icon="reminder" label={dates.formatDayAndTime(reminderTime)} />
    ),
    ...labels.slice(0, MAX_LABEL_COUNT).map(({ id, name }) => <Tag key={id} label={name} />),
    labels.length > MAX_LABEL_COUNT && (
      <Tag key="more" label={`+${labels.length - MAX_LABEL_COUNT}`} />
    ),
  ].filter(Boolean);

  return tags.length > 0 && <View style={styles.tags}>{tags}</View>;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
