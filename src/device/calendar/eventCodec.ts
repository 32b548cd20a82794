import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import type { Alarm, AlarmLocation, Event } from 'expo-calendar/legacy';

import type { DeviceEvent } from '../../model/calendar';
import { parseDayKey, toDayKey } from '../../model/days';
import type { NoteDate } from '../../model/note';

export type PhonePlatform = 'android' | 'ios';
export type EventDetails = Omit<Partial<Event>, 'id' | 'organizer'>;

/** Android keeps an all-day event as UTC midnights with an exclusive end, and iOS as local times. */
export function encodeDate(date: NoteDate, platform: PhonePlatform): EventDetails {
  if (!date.allDay) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const zones = platform === 'android' ? { timeZone, endTimeZone: timeZone } : { timeZone };
    return {
      allDay: false,
      startDate: new Date(date.startAt),
      endDate: new Date(date.endAt),
      ...zones,
    };
  }

  if (platform === 'ios') {
    const startDate = parseDayKey(date.day);
    return { allDay: true, startDate, endDate: new Date(endOfDay(startDate).setMilliseconds(0)) };
  }

  const startDate = new Date(`${date.day}T00:00:00.000Z`);
  return {
    allDay: true,
    startDate,
    endDate: new Date(startDate.getTime() + millisecondsInDay),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

function decodeDate(event: Event, platform: PhonePlatform): NoteDate {
  const start = new Date(event.startDate);
  if (event.allDay)
    return {
      allDay: true,
      day: platform === 'android' ? start.toISOString().slice(0, 10) : toDayKey(start),
    };

  // Android stores an endless series as a duration, and reports its end as "".
  return {
    allDay: false,
    startAt: start.getTime(),
    endAt: new Date(event.endDate || start).getTime(),
  };
}

export function decodeEvent(event: Event, platform: PhonePlatform): DeviceEvent {
  const isException = Boolean(event.originalId || event.isDetached);
  return {
    id: event.id,
    calendarId: event.calendarId,
    seriesId: isException || event.recurrenceRule ? event.originalId || event.id : null,
    isException,
    // Both can be null, whatever the types say.
    title: event.title ?? '',
    description: event.notes ?? '',
    date: decodeDate(event, platform),
  };
}

/** iOS reports a location alarm's position as `coord`, and accepts it only as `coords`. */
function copyAlarm({ structuredLocation, ...alarm }: Alarm): Alarm {
  if (!structuredLocation) return alarm;
  const { coord, ...location } = structuredLocation as AlarmLocation & {
    coord?: AlarmLocation['coords'];
  };
  return { ...alarm, structuredLocation: { ...location, coords: coord } };
}

/** Returns the fields that an update resets unless they are sent again. */
export function getPreservedDetails(event: Event, platform: PhonePlatform): EventDetails {
  const { allDay, availability, location, timeZone, endTimeZone } = event;
  return {
    title: event.title ?? '',
    notes: event.notes ?? '',
    alarms: (event.alarms ?? []).map(copyAlarm),
    allDay,
    availability,
    location,
    // iOS reports the zone as a localised abbreviation, which it refuses as input.
    ...(platform === 'android' && { timeZone, endTimeZone: endTimeZone || timeZone }),
  };
}
