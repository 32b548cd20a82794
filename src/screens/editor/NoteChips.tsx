import type { ReactNode } from 'react';

import { useEditor, useEditorState } from './editorContext';
import { DateChip } from './schedule/DateChip';
import { openLabelSheet, openReminderSheet } from './sheets/openSheets';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLabelList } from '../../hooks/useLabelList';
import { useServices } from '../../hooks/useServices';
import { getNextOccurrence } from '../../model/reminders';

export function NoteChips(): ReactNode {
  const dates = useDateFormatter();
  const { database } = useServices();
  const { session } = useEditor();
  const { date, reminder } = useEditorState((state) => state.attributes);
  const reminderTime = getNextOccurrence(reminder, database.getTime());
  const labelIds = useEditorState((state) => state.labelIds);
  const labels = useLabelList().filter((label) => labelIds.includes(label.id));

  return (
    <ChipRow>
      {date && <DateChip date={date} />}
      {reminderTime !== undefined && (
        <Chip
          icon={reminder?.repeat === 'none' ? 'reminder' : 'repeat'}
          label={dates.formatDayAndTime(reminderTime)}
          onPress={() => openReminderSheet(session)}
        />
      )}
      {labels.map(({ id, name }) => (
        <Chip key={id} icon="label" label={name} onPress={() => openLabelSheet(session)} />
      ))}
    </ChipRow>
  );
}
