import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermanentDelete } from './usePermanentDelete';
import { ActionBar, type SelectionProps } from '../../components/selection/ActionBar';
import { useNoteActions } from '../../hooks/useNoteActions';

export function TrashActions({ noteIds, onDone }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { restoreNotes } = useNoteActions();
  const deletePermanently = usePermanentDelete(onDone);

  return (
    <ActionBar
      actions={[
        {
          icon: 'restore',
          label: t('common.restore'),
          onPress: () => restoreNotes(noteIds).then(onDone),
        },
        { icon: 'trash', label: t('trash.delete'), onPress: () => deletePermanently(noteIds) },
      ]}
    />
  );
}
