import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';
import type { Reader } from '../db/database';

/**
 * Returns undefined until the first read, and the previous result while a later one runs. A failed
 * read throws to the crash boundary. While disabled, a stale result is not read again.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  read: (reader: Reader) => Promise<Result>,
  enabled = true,
): Result | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    placeholderData: keepPreviousData,
    throwOnError: true,
    enabled,
  }).data;
}
