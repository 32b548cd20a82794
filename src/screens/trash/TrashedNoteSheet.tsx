import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermanentDelete } from './usePermanentDelete';
import { NotePreview } from '../../components/notes/NotePreview';
import { Sheet } from '../../components/Sheet';
import { SheetAction } from '../../components/SheetAction';
import { useNoteActions } from '../../hooks/useNoteActions';
import type { NoteSummary } from '../../model/summary';
import { layout } from '../../theme/layout';

export function TrashedNoteSheet({ note }: { note: NoteSummary }): ReactNode {
  const { t } = useTranslation();
  const { restoreNotes } = useNoteActions();
  const deletePermanently = usePermanentDelete();

  return (
    <Sheet title={note.title.trim() || t('note.untitled')}>
      <View style={layout.paddedColumn}>
        <NotePreview preview={note.preview} />
      </View>
      <SheetAction
        icon="restore"
        label={t('common.restore')}
        onPress={() => restoreNotes([note.id])}
      />
      <SheetAction
        icon="trash"
        tone="danger"
        label={t('trash.delete')}
        onPress={() => deletePermanently([note.id])}
      />
    </Sheet>
  );
}
