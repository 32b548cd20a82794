import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from './Tag';
import { useServices } from '../../hooks/useServices';
import { getTrashDaysLeft, type NoteSummary } from '../../model/summary';
import { space } from '../../theme/tokens';

interface NoteTagsProps {
  note: NoteSummary;
}

export function NoteTags({ note }: NoteTagsProps): ReactNode {
  const { t } = useTranslation();
  const now = useServices().database.getTime();

  const tags = [
    note.deletedAt !== null && (
      <Tag
        key="trash"
        icon="clock"
        label={t('trash.daysLeft', { count: getTrashDaysLeft(note.deletedAt, now) })}
      />
    ),
  ].filter(Boolean);

  return tags.length > 0 && <View style={styles.tags}>{tags}</View>;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
