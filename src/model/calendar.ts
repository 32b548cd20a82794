import type { NoteDate } from './note';

export interface DeviceCalendar {
  id: string;
  title: string;
  account: string;
  color: string;
  isWritable: boolean;
  isPrimary: boolean;
}

/** The fields of an event that the app reads and writes. It preserves all others. */
export interface EventFields {
  title: string;
  description: string;
  date: NoteDate;
}

export interface DeviceEvent extends EventFields {
  id: string;
  calendarId: string;
  /** Shared by the occurrences of a repeating event. Null for a single event. */
  seriesId: string | null;
  /** True for an occurrence that was edited apart from its series. */
  isException: boolean;
}

/** Ties a note to an event. Event ids mean nothing on another phone, so it is never exported. */
export interface CalendarLink {
  noteId: string;
  /** `creating` is stored before the event exists. `unlinked` stops automatic relinking. */
  status: 'creating' | 'linked' | 'removed' | 'unlinked';
  /** False for an event that the user attached. The app never writes to one. */
  isOwned: boolean;
  eventId: string | null;
  seriesId: string | null;
  calendarId: string;
  includesText: boolean;
  /** The event's date when last seen. If it still has that date, the note's date is the newer. */
  eventDate: NoteDate;
  /** A date that is being written to the event. */
  pendingDate: NoteDate | null;
  /** Digests of the values that the app wrote. Any other value is the user's, and is kept. */
  titleDigests: string[];
  descriptionDigests: string[];
  /** The whole event, held while a move between calendars has deleted it. */
  moveSnapshot: string | null;
}

export type LinkState = 'dated' | 'linked' | 'removed' | 'noAccess';

/** Returns the state of a dated note. */
export function getLinkState(link: CalendarLink | null, hasAccess: boolean): LinkState {
  if (link?.status !== 'linked' && link?.status !== 'removed') return 'dated';
  return hasAccess ? link.status : 'noAccess';
}

export function chooseCalendar(
  calendars: readonly DeviceCalendar[],
  preferredId: string | null,
): DeviceCalendar | undefined {
  const writable = calendars.filter((calendar) => calendar.isWritable);
  return (
    writable.find(({ id }) => id === preferredId) ??
    writable.find(({ isPrimary }) => isPrimary) ??
    writable[0]
  );
}
