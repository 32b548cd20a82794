import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Reads state that the phone owns, and reads it again when the app returns to the foreground. */
export function useDeviceQuery<Result>(
  queryKey: QueryKey,
  read: () => Promise<Result>,
): UseQueryResult<Result> {
  const { system } = useServices().device;
  const query = useQuery({ queryKey, queryFn: read });
  const { refetch } = query;

  useEffect(
    () =>
      system.onActivityChange(
        (activity) => activity === 'active' && refetch({ cancelRefetch: false }),
      ),
    [system, refetch],
  );
  return query;
}
