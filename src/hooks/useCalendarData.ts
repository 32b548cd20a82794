import { useStore } from 'zustand';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDeviceQuery } from './useDeviceQuery';
import { useServices } from './useServices';
import { readCalendarLink } from '../db/calendarLinks';
import type { TimeRange } from '../model/agenda';
import type { CalendarLink, DeviceCalendar, DeviceEvent } from '../model/calendar';
import { listEventsWithoutNotes } from '../services/calendar/otherEvents';
import { cacheKeys } from '../store/queryClient';

export function useCalendarAccess(): boolean {
  return useStore(useServices().calendar.watcher.store, (state) => state.hasAccess);
}

/** Returns undefined while loading, and null if the note has no link. */
export function useCalendarLink(noteId: string): CalendarLink | null | undefined {
  return useDatabaseQuery(cacheKeys.calendarLink(noteId), (reader) =>
    readCalendarLink(reader, noteId),
  );
}

export function useDeviceCalendars(): DeviceCalendar[] | undefined {
  const { calendar } = useServices().device;
  const hasAccess = useCalendarAccess();
  const { data, isError } = useDeviceQuery(cacheKeys.calendars(hasAccess), async () =>
    hasAccess ? calendar.listCalendars() : [],
  );
  return isError ? [] : data;
}

export function useEventsWithoutNotes(range: TimeRange): {
  data: DeviceEvent[] | undefined;
  isError: boolean;
} {
  const services = useServices();
  return useDeviceQuery(cacheKeys.events(range, useCalendarAccess()), () =>
    listEventsWithoutNotes(services, range),
  );
}
