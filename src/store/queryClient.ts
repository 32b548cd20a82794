import { QueryClient } from '@tanstack/react-query';

import type { Database } from '../db/database';
import type { ListQuery } from '../db/noteLists';
import type { SearchCriteria } from '../db/search';
import type { Unsubscribe } from '../ports/system';

/** The first element of a key names the changes that invalidate it. */
export const cacheKeys = {
  list: (query: ListQuery) => ['notes', 'list', query] as const,
  search: (criteria: SearchCriteria) => ['notes', 'search', criteria] as const,
  sharedAttributes: (noteIds: readonly string[]) => ['notes', 'sharedAttributes', noteIds] as const,
  colorsInUse: ['notes', 'colorsInUse'] as const,
  labelCounts: ['notes', 'labelCounts'] as const,
  labels: ['labels'] as const,
  versions: (noteId: string) => ['notes', 'versions', noteId] as const,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, so they run offline and stay fresh until a write says otherwise.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateOnChange(queryClient: QueryClient, database: Database): Unsubscribe {
  return database.subscribe((change) => {
    if (change.noteIds.size > 0) void queryClient.invalidateQueries({ queryKey: ['notes'] });
    change.tables.forEach((table) => void queryClient.invalidateQueries({ queryKey: [table] }));
  });
}
