import { addDays } from 'date-fns/addDays';
import type { Event, PermissionResponse } from 'expo-calendar/legacy';

import type { SimulatedCalendarApp } from './calendarApp';
import type { SimulatedPermissions } from './permissions';
import type { CalendarModule } from '../../src/device/calendar/calendarAdapter';
import type { EventDetails, PhonePlatform } from '../../src/device/calendar/eventCodec';

const ERROR_CODES = {
  android: { permission: 'E_MISSING_PERMISSIONS', notFound: 'E_EVENT_NOT_FOUND' },
  ios: { permission: 'ERR_MISSION_PERMISSIONS', notFound: 'ERR_EVENT_NOT_FOUND' },
};

const IOS_ZONE_ABBREVIATION = 'MEZ';

function createCodedError(code: string): Error {
  return Object.assign(new Error(`expo-calendar rejected with code ${code}.`), { code });
}

/** Expands daily and weekly rules, the only ones that the simulator knows. */
function listOccurrences(event: Event, until: Date): Event[] {
  if (!event.recurrenceRule) return [event];

  const stepDays = event.recurrenceRule.frequency === 'daily' ? 1 : 7;
  const occurrences: Event[] = [];
  for (let days = 0; addDays(event.startDate, days) <= until; days += stepDays) {
    occurrences.push({
      ...event,
      startDate: addDays(event.startDate, days).toISOString(),
      endDate: addDays(event.endDate, days).toISOString(),
    });
  }
  return occurrences;
}

/** Imitates `expo-calendar/legacy`, with each platform's quirks, so that the shipped adapter runs. */
export function createCalendarModule(
  app: SimulatedCalendarApp,
  permissions: SimulatedPermissions,
  platform: PhonePlatform,
): CalendarModule {
  const isAndroid = platform === 'android';

  function assertPermission(): void {
    if (!permissions.isGranted('calendar'))
      throw createCodedError(ERROR_CODES[platform].permission);
  }

  function findEvent(id: string): Event | undefined {
    assertPermission();
    return app.events.find((event) => event.id === id);
  }

  function assertWritable(calendarId: string, { timeZone }: EventDetails): void {
    const calendar = app.store.getState().calendars.find(({ id }) => id === calendarId);
    if (!calendar?.allowsModifications) throw createCodedError('E_EVENT_NOT_SAVED');
    if (timeZone === IOS_ZONE_ABBREVIATION) throw createCodedError('ERR_INVALID_TIME_ZONE');
  }

  function serializeEvent(event: Event): Event {
    return isAndroid ? event : { ...event, timeZone: IOS_ZONE_ABBREVIATION };
  }

  /** Returns what an update does to the fields that it omits. */
  function getResetFields(): EventDetails {
    if (!isAndroid) return { title: '', notes: '', location: null, alarms: [], allDay: false };
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return { alarms: [], timeZone, endTimeZone: timeZone };
  }

  return {
    getCalendarPermissionsAsync: async () =>
      ({ granted: permissions.isGranted('calendar') }) as PermissionResponse,
    requestCalendarPermissionsAsync: async () =>
      ({ granted: permissions.requestPermission('calendar') }) as PermissionResponse,

    async getCalendarsAsync(entityType) {
      assertPermission();
      if (!isAndroid && entityType !== 'event') throw createCodedError(ERROR_CODES.ios.permission);
      return app.store.getState().calendars;
    },

    async getEventsAsync(calendarIds, from, to) {
      assertPermission();
      if (calendarIds.length === 0) throw new Error('calendarIds must not be empty.');

      return app.events
        .filter((event) => calendarIds.includes(event.calendarId))
        .flatMap((event) => listOccurrences(serializeEvent(event), to))
        .filter((event) => {
          const [start, end] = [new Date(event.startDate), new Date(event.endDate)];
          return isAndroid ? start >= from && end <= to : start <= to && end >= from;
        });
    },

    async getEventAsync(id) {
      const event = findEvent(id);
      if (!event) throw createCodedError(ERROR_CODES[platform].notFound);
      return isAndroid && event.recurrenceRule ? { ...event, endDate: '' } : serializeEvent(event);
    },

    async createEventAsync(calendarId, details = {}) {
      assertPermission();
      assertWritable(calendarId, details);
      return app.insertEvent({ ...details, calendarId });
    },

    async updateEventAsync(id, details = {}) {
      const event = findEvent(id);
      if (!event && isAndroid) return id;
      if (!event) throw createCodedError(ERROR_CODES.ios.notFound);

      const calendarId = isAndroid ? event.calendarId : (details.calendarId ?? event.calendarId);
      assertWritable(calendarId, details);
      app.editEvent(id, { ...getResetFields(), ...details, calendarId });
      return id;
    },

    async deleteEventAsync(id) {
      if (!findEvent(id) && isAndroid) throw createCodedError('E_EVENT_NOT_DELETED');
      app.removeEvent(id);
    },

    async openEventInCalendarAsync({ id }) {
      app.store.setState({ openedEventId: id });
      return { action: 'done' } as Awaited<ReturnType<CalendarModule['openEventInCalendarAsync']>>;
    },
  };
}
