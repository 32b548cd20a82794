import { launchPhone } from './testPhone';
import { readCalendarLink } from '../../src/db/calendarLinks';
import { getLinkState } from '../../src/model/calendar';

export const EVENT_OPTIONS = {
  calendarId: 'personal',
  alertMinutesBefore: null,
  includesText: false,
};

/** One hour from 10:00 UTC on a day in March 2027. */
export function buildMarchDate(day, hourCount = 1) {
  return {
    allDay: false,
    startAt: Date.UTC(2027, 2, day, 10),
    endAt: Date.UTC(2027, 2, day, 10 + hourCount),
  };
}

export function toEventTimes({ startAt, endAt }) {
  return { startDate: new Date(startAt).toISOString(), endDate: new Date(endAt).toISOString() };
}

export async function launchCalendarPhone(platform = 'android') {
  const phone = await launchPhone({ platform });
  await phone.services.calendar.watcher.requestAccess();
  return phone;
}

export async function readLinkState(phone, noteId) {
  const { calendar, database } = phone.services;
  await calendar.watcher.refreshLinks();
  return getLinkState(
    await database.read((reader) => readCalendarLink(reader, noteId)),
    calendar.watcher.store.getState().hasAccess,
  );
}
