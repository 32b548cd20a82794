import { QueryClient } from '@tanstack/react-query';

import type { Database } from '../db/database';
import type { ListQuery } from '../db/noteLists';
import type { SearchCriteria } from '../db/search';
import type { TimeRange } from '../model/agenda';
import type { Unsubscribe } from '../ports/system';

/** The first element of a key names the changes that invalidate it. */
export const cacheKeys = {
  list: (query: ListQuery) => ['notes', 'list', query] as const,
  note: (noteId: string) => ['notes', 'note', noteId] as const,
  search: (criteria: SearchCriteria, isUnlocked: boolean) =>
    ['notes', 'search', criteria, isUnlocked] as const,
  sharedAttributes: (noteIds: readonly string[]) => ['notes', 'sharedAttributes', noteIds] as const,
  widgetChoices: (query: string) => ['notes', 'widgetChoices', query] as const,
  colorsInUse: ['notes', 'colorsInUse'] as const,
  labelCounts: ['notes', 'labelCounts'] as const,
  agenda: (day: string) => ['notes', 'agenda', day] as const,
  labels: ['labels'] as const,
  calendarLink: (noteId: string) => ['calendarLinks', noteId] as const,
  events: (range: TimeRange, hasAccess: boolean) =>
    ['calendarLinks', 'events', range, hasAccess] as const,
  calendars: (hasAccess: boolean) => ['device', 'calendars', hasAccess] as const,
  biometrics: ['device', 'biometrics'] as const,
  permission: (requestId: string) => ['device', 'permission', requestId] as const,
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
    // After a lock, covered lists reload too, so that no cache keeps the note's preview.
    const refetchType = change.hasLockedNote ? 'all' : 'active';
    if (change.noteIds.size > 0)
      void queryClient.invalidateQueries({ queryKey: ['notes'], refetchType });
    change.tables.forEach((table) => void queryClient.invalidateQueries({ queryKey: [table] }));
  });
}
