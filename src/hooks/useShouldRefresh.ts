import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * Tells whether a screen's notes should follow the database. A covered screen waits until it is shown
 * again, unless a note gets locked: a swipe back would then reveal the text that it still holds.
 */
export function useShouldRefresh(): boolean {
  const { database } = useServices();
  const isFocused = useIsFocused();
  const [hasNewLock, setHasNewLock] = useState(false);
  if (isFocused && hasNewLock) setHasNewLock(false);

  useEffect(
    () => database.subscribe((change) => change.hasLockedNote && setHasNewLock(true)),
    [database],
  );
  return isFocused || hasNewLock;
}
