import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import type { AgendaEntry } from '../../model/agenda';
import { getDisplayTitle } from '../../model/summary';
import { getNoteColor } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';

const NOTE_ICONS = { text: 'text', checklist: 'checklist', locked: 'lock' } as const;

export const AgendaEntryRow = memo(function AgendaEntryRow({
  entry,
}: {
  entry: AgendaEntry;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dates = useDateFormatter();
  const { calendar } = useServices();
  const { showNote } = useAppNavigation();

  if (entry.type === 'event') {
    return (
      <ListRow
        icon="calendar"
        tone="quiet"
        label={entry.event.title}
        detail={dates.formatTimeSpan(entry.event.date)}
        accessibilityHint={t('agenda.startNote')}
        trailing={<Icon name="compose" size={18} />}
        style={[styles.row, styles.event, { borderColor: palette.border }]}
        onPress={async () => showNote({ id: await calendar.startNoteForEvent(entry.event) })}
      />
    );
  }

  const { note } = entry;
  return (
    <ListRow
      testID="agenda-note"
      icon={entry.type === 'reminder' ? 'reminder' : NOTE_ICONS[note.preview.type]}
      label={getDisplayTitle(note) || t('note.untitled')}
      detail={
        entry.type === 'note'
          ? dates.formatTimeSpan(entry.date)
          : `${dates.formatTime(entry.time)} · ${t('tools.reminder')}`
      }
      style={[
        styles.row,
        { backgroundColor: getNoteColor(palette, note.colorId), borderColor: palette.subtleFill },
      ]}
      onPress={() => showNote(note)}
    />
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  event: { borderStyle: 'dashed' },
});
