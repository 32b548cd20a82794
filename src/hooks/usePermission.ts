import { useId, useRef } from 'react';

import { useDeviceQuery } from './useDeviceQuery';
import { cacheKeys } from '../store/queryClient';

/**
 * Asks for a permission when the component mounts, and checks it again after a visit to the
 * phone's settings. Returns undefined until the user has answered.
 */
export function usePermission(
  requestPermission: () => Promise<boolean>,
  hasPermission: () => Promise<boolean>,
): boolean | undefined {
  const hasAskedRef = useRef(false);

  const { data, isError } = useDeviceQuery(cacheKeys.permission(useId()), () => {
    if (hasAskedRef.current) return hasPermission();
    hasAskedRef.current = true;
    return requestPermission();
  });
  return isError ? false : data;
}
