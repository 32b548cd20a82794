import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SearchCriteria } from '../../db/search';
import { useLockState } from '../../hooks/useLockState';
import { useServices } from '../../hooks/useServices';
import { useShouldRefresh } from '../../hooks/useShouldRefresh';
import type { GridEntry } from '../../model/sections';
import { cacheKeys } from '../../store/queryClient';

interface SearchResults {
  /** Undefined until the first search has finished. */
  entries: GridEntry[] | undefined;
  matchCount: number;
  loadMore: () => void;
}

/** The criteria are the cache key, so a slow earlier search can never replace a newer one. */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const { search } = useServices();
  const { isUnlocked } = useLockState();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: cacheKeys.search(criteria, isUnlocked),
    queryFn: ({ pageParam, signal }) =>
      pageParam.length === 0
        ? search.searchNotes(criteria, signal)
        : search.loadPage(pageParam, criteria.terms),
    initialPageParam: [] as number[],
    getNextPageParam: ({ remainingRowIds }) =>
      remainingRowIds.length > 0 ? remainingRowIds : null,
    // Earlier results stay up during a new search, but not across a lock.
    placeholderData: (previous, query) =>
      query?.queryKey.at(-1) === isUnlocked ? previous : undefined,
    enabled: useShouldRefresh(),
    throwOnError: true,
  });

  const entries = useMemo(
    () =>
      data?.pages
        .flatMap((page) => page.results)
        .map((result): GridEntry => ({ type: 'note', key: result.note.id, ...result })),
    [data],
  );

  return {
    entries,
    matchCount: (entries?.length ?? 0) + (data?.pages.at(-1)?.remainingRowIds.length ?? 0),
    loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
  };
}
