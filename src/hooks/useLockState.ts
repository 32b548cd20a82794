import { useStore } from 'zustand';

import { useServices, useSetting } from './useServices';

interface LockState {
  hasPin: boolean;
  /** The PIN keys are in memory, so locked notes can be read. */
  isUnlocked: boolean;
  /** The lock screen is showing. */
  isAppLocked: boolean;
}

export function useLockState(): LockState {
  const isUnlocked = useStore(useServices().keyring.store, (state) => state.isUnlocked);
  const hasPin = useSetting('pin') !== null;
  return { hasPin, isUnlocked, isAppLocked: useSetting('lockEnabled') && !isUnlocked };
}
