import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditor, useEditorState } from './editorContext';
import { IconButton } from '../../components/IconButton';
import { usePinPrompts } from '../../components/lock/usePinPrompts';
import { postToast } from '../../store/toasts';

export function LockButton(): ReactNode {
  const { t } = useTranslation();
  const { session } = useEditor();
  const { ensureUnlocked } = usePinPrompts();
  const locked = useEditorState((state) => state.locked);

  async function toggleLock(): Promise<void> {
    if (!(await ensureUnlocked())) return;
    session.setLocked(!locked);
    await session.autosaver.flushChanges();
    postToast(t(locked ? 'lock.noteUnlockedToast' : 'lock.noteLockedToast'));
  }

  return (
    <IconButton
      icon={locked ? 'lock' : 'unlocked'}
      label={t(locked ? 'tools.unlock' : 'tools.lock')}
      isActive={locked}
      onPress={toggleLock}
    />
  );
}
