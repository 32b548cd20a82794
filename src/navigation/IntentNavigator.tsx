import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useServices } from '../hooks/useServices';
import { closeAllOverlays } from '../store/overlays';

/** Opens the target of a link, shortcut or share. While this is unmounted, the target waits. */
export function IntentNavigator(): null {
  const { store } = useServices().intents;
  const { showNote, startNote } = useAppNavigation();
  const target = useStore(store, (state) => state.target);

  useEffect(() => {
    if (!target) return;
    store.setState({ target: null });
    closeAllOverlays();

    if (target.type === 'note') showNote({ id: target.noteId });
    else startNote({ type: target.noteType });
  }, [store, target, showNote, startNote]);

  return null;
}
