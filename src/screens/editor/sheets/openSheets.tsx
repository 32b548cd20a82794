import { ColorSheet } from '../../../components/sorting/ColorSheet';
import { LabelSheet } from '../../../components/sorting/LabelSheet';
import type { EditorSession } from '../../../services/editor/editorSession';
import { openOverlay } from '../../../store/overlays';
import { ReminderSheet } from '../schedule/ReminderSheet';

export function openColorSheet(session: EditorSession): void {
  openOverlay(
    <ColorSheet
      selectedId={session.state.attributes.colorId}
      onSelect={(colorId) => session.setAttributes({ colorId })}
    />,
  );
}

export function openReminderSheet(session: EditorSession): void {
  openOverlay(<ReminderSheet session={session} />);
}

export function openLabelSheet(session: EditorSession): void {
  const { labelIds } = session.state;
  openOverlay(
    <LabelSheet
      getInitialState={(labelId) => labelIds.includes(labelId)}
      onToggle={(labelId, isAssigned) => session.assignLabels({ [labelId]: isAssigned })}
    />,
  );
}
