import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useServices } from './useServices';
import { useShouldRefresh } from './useShouldRefresh';
import { type ListQuery, PAGE_SIZE, readListPage } from '../db/noteLists';
import type { NoteSummary } from '../model/summary';
import { cacheKeys } from '../store/queryClient';

export interface NoteList {
  /** Undefined until the first page has loaded. */
  notes: NoteSummary[] | undefined;
  /** The query that `notes` answers. It is the previous one while a new one loads. */
  loadedQuery: ListQuery;
  error: Error | null;
  loadMore: () => void;
  reloadList: () => unknown;
}

export function useNoteList(query: ListQuery): NoteList {
  const { database } = useServices();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: cacheKeys.list(query),
    queryFn: async ({ pageParam }) => ({
      query,
      notes: await database.read((reader) =>
        readListPage(reader, query, pageParam, database.getTime()),
      ),
    }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.notes.length === PAGE_SIZE ? pages.length : null,
    placeholderData: keepPreviousData,
    // A covered list reloads when it is shown again, not on every autosave, and keeps its pages.
    subscribed: useShouldRefresh(),
    gcTime: Infinity,
  });

  const notes = useMemo(() => data?.pages.flatMap((page) => page.notes), [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  return {
    notes,
    loadedQuery: data?.pages[0]?.query ?? query,
    error,
    loadMore,
    reloadList: refetch,
  };
}
