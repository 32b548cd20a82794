import type { ReactNode } from 'react';

import { useEditor, useEditorState } from './editorContext';
import { openLabelSheet } from './sheets/openSheets';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useLabelList } from '../../hooks/useLabelList';

export function NoteChips(): ReactNode {
  const { session } = useEditor();
  const labelIds = useEditorState((state) => state.labelIds);
  const labels = useLabelList().filter((label) => labelIds.includes(label.id));

  return (
    <ChipRow>
      {labels.map(({ id, name }) => (
        <Chip key={id} icon="label" label={name} onPress={() => openLabelSheet(session)} />
      ))}
    </ChipRow>
  );
}
