import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, type SelectionProps } from './ActionBar';
import { readLabelCounts } from '../../db/labels';
import type { LabelAssignments } from '../../db/noteLabels';
import { readSharedAttributes } from '../../db/noteLists';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useNoteActions } from '../../hooks/useNoteActions';
import { useServices } from '../../hooks/useServices';
import type { UndoAction } from '../../services/context';
import { openOverlay } from '../../store/overlays';
import { cacheKeys } from '../../store/queryClient';
import { postToast, runAction } from '../../store/toasts';
import { ColorSheet } from '../sorting/ColorSheet';
import { LabelSheet } from '../sorting/LabelSheet';

/** The multi-select actions of Home and Archive. Each is one transaction with one Undo. */
export function BulkActions({
  noteIds,
  isArchived,
  onDone,
}: SelectionProps & { isArchived: boolean }): ReactNode {
  const { t } = useTranslation();
  const { database, notes, labels } = useServices();
  const { archiveNotes, unarchiveNotes, trashNotes } = useNoteActions();
  const shared = useDatabaseQuery(cacheKeys.sharedAttributes(noteIds), (reader) =>
    readSharedAttributes(reader, noteIds),
  );

  async function finishUpdate(update: Promise<UndoAction>): Promise<void> {
    postToast(t('toast.updated', { count: noteIds.length }), { undo: await update });
    onDone();
  }

  function chooseColor(): void {
    openOverlay(
      <ColorSheet
        selectedId={shared?.colorId ?? null}
        onSelect={(colorId) => finishUpdate(notes.setAttributes(noteIds, { colorId }))}
      />,
    );
  }

  async function chooseLabels(): Promise<void> {
    const counts = await database.read((reader) => readLabelCounts(reader, noteIds));
    const assignments: LabelAssignments = {};

    function getInitialState(labelId: string): boolean | 'mixed' {
      if (!counts[labelId]) return false;
      return counts[labelId] === noteIds.length ? true : 'mixed';
    }

    openOverlay(
      <LabelSheet
        getInitialState={getInitialState}
        onToggle={(labelId, isAssigned) => (assignments[labelId] = isAssigned)}
      />,
      () => {
        if (Object.keys(assignments).length > 0)
          runAction(() => finishUpdate(labels.assignLabels(noteIds, assignments)));
      },
    );
  }

  return (
    <ActionBar
      actions={[
        {
          icon: 'pin',
          label: t(shared?.pinned ? 'tools.unpin' : 'tools.pin'),
          onPress: () => finishUpdate(notes.setAttributes(noteIds, { pinned: !shared?.pinned })),
        },
        { icon: 'color', label: t('tools.color'), onPress: chooseColor },
        { icon: 'label', label: t('tools.labels'), onPress: chooseLabels },
        isArchived
          ? {
              icon: 'unarchive',
              label: t('more.unarchive'),
              onPress: () => unarchiveNotes(noteIds).then(onDone),
            }
          : {
              icon: 'archive',
              label: t('more.archive'),
              onPress: () => archiveNotes(noteIds).then(onDone),
            },
        {
          icon: 'trash',
          label: t('common.delete'),
          onPress: () => trashNotes(noteIds).then(onDone),
        },
      ]}
    />
  );
}
