import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../components/Dialog';
import { useServices } from '../../hooks/useServices';

/** Returns a function that deletes notes for good once the user confirms. */
export function usePermanentDelete(
  onDeleted?: () => void,
): (noteIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const { notes } = useServices();

  return async (noteIds) => {
    const isConfirmed = await confirmAction({
      title: t('trash.deleteTitle', { count: noteIds.length }),
      message: t('trash.deleteMessage'),
      confirmLabel: t('trash.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await notes.deletePermanently(noteIds);
    onDeleted?.();
  };
}
