import { millisecondsInDay } from 'date-fns/constants';
import type * as ExpoCalendar from 'expo-calendar/legacy';

import {
  decodeEvent,
  encodeDate,
  type EventDetails,
  getPreservedDetails,
  type PhonePlatform,
} from './eventCodec';
import { getLibraryErrorCode } from '../../model/errors';
import type { CalendarPort } from '../../ports/calendar';

/** The legacy API, because the class API cannot reliably find an iOS event by its stored id. */
export type CalendarModule = Pick<
  typeof ExpoCalendar,
  | 'getCalendarPermissionsAsync'
  | 'requestCalendarPermissionsAsync'
  | 'getCalendarsAsync'
  | 'getEventsAsync'
  | 'getEventAsync'
  | 'createEventAsync'
  | 'updateEventAsync'
  | 'deleteEventAsync'
  | 'openEventInCalendarAsync'
>;

const NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];
const ALERT_METHOD = 'alert' as ExpoCalendar.AlarmMethod;
/** Without this, iOS changes only the first occurrence of an event that the user made repeat. */
const WHOLE_SERIES = { futureEvents: true };

function addAlert(
  alarms: ExpoCalendar.Alarm[],
  minutesBefore: number | null,
): ExpoCalendar.Alarm[] {
  if (minutesBefore === null) return alarms;
  const relativeOffset = 0 - minutesBefore;
  return [
    ...alarms.filter((alarm) => alarm.relativeOffset !== relativeOffset),
    { relativeOffset, method: ALERT_METHOD },
  ];
}

export function createCalendarAdapter(
  module: CalendarModule,
  platform: PhonePlatform,
): CalendarPort {
  async function listVisibleCalendars(): Promise<ExpoCalendar.Calendar[]> {
    // With no entity type, iOS also demands access to Reminders.
    return (await module.getCalendarsAsync('event')).filter(
      (calendar) => calendar.isVisible !== false,
    );
  }

  return {
    hasPermission: async () => (await module.getCalendarPermissionsAsync()).granted,
    requestPermission: async () => (await module.requestCalendarPermissionsAsync()).granted,

    async listCalendars() {
      return (await listVisibleCalendars()).map(
        ({ id, title, color, source, allowsModifications, isPrimary }) => ({
          id,
          title,
          color,
          account: source.name,
          isWritable: allowsModifications,
          isPrimary: isPrimary ?? false,
        }),
      );
    },

    async listEvents({ from, to }) {
      const calendarIds = (await listVisibleCalendars()).map((calendar) => calendar.id);
      if (calendarIds.length === 0) return [];

      // Android returns only events wholly inside the range, and its all-day events are in UTC.
      const events = await module.getEventsAsync(
        calendarIds,
        new Date(from - millisecondsInDay),
        new Date(to + 31 * millisecondsInDay),
      );
      return events.map((event) => decodeEvent(event, platform));
    },

    async getEvent(eventId) {
      try {
        return decodeEvent(await module.getEventAsync(eventId), platform);
      } catch (error) {
        if (NOT_FOUND_CODES.includes(getLibraryErrorCode(error))) return null;
        throw error;
      }
    },

    createEvent(calendarId, { title, description, date }, alertMinutesBefore) {
      const alarms = addAlert([], alertMinutesBefore);
      return module.createEventAsync(calendarId, {
        title,
        notes: description,
        alarms,
        ...encodeDate(date, platform),
      });
    },

    async updateEvent(eventId, { title, description, date, alertMinutesBefore = null }) {
      const current = getPreservedDetails(await module.getEventAsync(eventId), platform);
      const details = {
        ...current,
        title: title ?? current.title,
        notes: description ?? current.notes,
        alarms: addAlert(current.alarms ?? [], alertMinutesBefore),
        ...(date && encodeDate(date, platform)),
      };
      return module.updateEventAsync(eventId, details, WHOLE_SERIES);
    },

    async moveEvent(eventId, calendarId, saveSnapshot) {
      const event = await module.getEventAsync(eventId);
      const preserved = getPreservedDetails(event, platform);
      if (platform === 'ios')
        return module.updateEventAsync(eventId, { ...preserved, calendarId }, WHOLE_SERIES);

      // Android cannot change an event's calendar. Deleting before creating means there are never two.
      const { startDate, endDate, recurrenceRule } = event;
      const details = { ...preserved, startDate, endDate: endDate || startDate, recurrenceRule };
      await saveSnapshot(JSON.stringify([event.calendarId, details]));
      await module.deleteEventAsync(eventId);
      return module.createEventAsync(calendarId, details);
    },

    restoreEvent: (snapshot) =>
      module.createEventAsync(...(JSON.parse(snapshot) as [string, EventDetails])),

    deleteEvent: (eventId) => module.deleteEventAsync(eventId, WHOLE_SERIES),

    async showEvent(id) {
      await module.openEventInCalendarAsync({ id }, { allowsEditing: true });
    },
  };
}
