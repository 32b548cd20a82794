import type { TimeRange } from '../model/agenda';
import type { DeviceCalendar, DeviceEvent, EventFields } from '../model/calendar';

export interface CalendarPort {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Lists at least the occurrences that start in the range. */
  listEvents(range: TimeRange): Promise<DeviceEvent[]>;
  /** Resolves to null only if the event does not exist. Any other failure rejects. */
  getEvent(eventId: string): Promise<DeviceEvent | null>;
  /** This and the next three resolve to the event's id, which a write may change. */
  createEvent(
    calendarId: string,
    fields: EventFields,
    alertMinutesBefore: number | null,
  ): Promise<string>;
  updateEvent(
    eventId: string,
    patch: Partial<EventFields & { alertMinutesBefore: number }>,
  ): Promise<string>;
  /** Where a move has to delete the event first, it hands `saveSnapshot` a copy before it does. */
  moveEvent(
    eventId: string,
    calendarId: string,
    saveSnapshot: (snapshot: string) => Promise<void>,
  ): Promise<string>;
  restoreEvent(snapshot: string): Promise<string>;
  deleteEvent(eventId: string): Promise<void>;
  showEvent(eventId: string): Promise<void>;
}
