import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useCallback } from 'react';

import { useServices } from './useServices';
import { type ListQuery, PAGE_SIZE, readListPage } from '../db/noteLists';
import type { NoteSummary } from '../model/summary';
import { cacheKeys } from '../store/queryClient';

export interface NoteList {
  /** Undefined until the first page has loaded. */
  notes: NoteSummary[] | undefined;
  error: Error | null;
  loadMore: () => void;
  reloadList: () => unknown;
}

function flattenPages(data: InfiniteData<NoteSummary[]>): NoteSummary[] {
  return data.pages.flat();
}

export function useNoteList(query: ListQuery): NoteList {
  const { database } = useServices();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: cacheKeys.list(query),
    queryFn: ({ pageParam }) =>
      database.read((reader) => readListPage(reader, query, pageParam, database.getTime())),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length : null),
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A covered list reloads when it is shown again, not on every autosave, and keeps its pages.
    subscribed: useIsFocused(),
    gcTime: millisecondsInHour,
  });

  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  return { notes: data, error, loadMore, reloadList: refetch };
}
