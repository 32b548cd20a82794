import { useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { RuntimeContext } from '../store/contexts';

/** Takes over Android's Back while `isEnabled`. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const { system } = useRequiredContext(RuntimeContext).device;
  useEffect(
    () => (isEnabled ? system.onBackPress(onBackPress) : undefined),
    [system, isEnabled, onBackPress],
  );
}
