import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import type { UndoAction } from '../services/context';
import { postToast } from '../store/toasts';

/** `onExpire` runs once Undo is no longer offered. */
type NoteAction = (noteIds: readonly string[], onExpire?: () => Promise<void>) => Promise<void>;

type NoteActions = Record<
  'archiveNotes' | 'unarchiveNotes' | 'trashNotes' | 'restoreNotes',
  NoteAction
>;

/** Actions that move notes between Home, Archive and Trash, each with an Undo toast. */
export function useNoteActions(): NoteActions {
  const { t } = useTranslation();
  const { notes } = useServices();

  function addUndoToast(
    outcome: 'archived' | 'unarchived' | 'trashed' | 'restored',
    action: (noteIds: readonly string[]) => Promise<UndoAction>,
  ): NoteAction {
    return async (noteIds, onExpire) => {
      const undo = await action(noteIds);
      postToast(t(`toast.${outcome}`, { count: noteIds.length }), { undo, onExpire });
    };
  }

  return {
    archiveNotes: addUndoToast('archived', (ids) => notes.setAttributes(ids, { archived: true })),
    unarchiveNotes: addUndoToast('unarchived', (ids) =>
      notes.setAttributes(ids, { archived: false }),
    ),
    trashNotes: addUndoToast('trashed', (ids) => notes.trashNotes(ids)),
    restoreNotes: addUndoToast('restored', (ids) => notes.setAttributes(ids, { deletedAt: null })),
  };
}
