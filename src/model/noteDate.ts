import { parseDayKey, toDayKey } from './days';
import type { NoteDate } from './note';

export function getStartTime(date: NoteDate): number {
  return date.allDay ? parseDayKey(date.day).getTime() : date.startAt;
}

export function getStartDay(date: NoteDate): string {
  return date.allDay ? date.day : toDayKey(date.startAt);
}

export function isSameDate(first: NoteDate | null, second: NoteDate | null): boolean {
  if (!first || !second) return first === second;
  if (first.allDay) return second.allDay && first.day === second.day;
  return !second.allDay && first.startAt === second.startAt && first.endAt === second.endAt;
}

/** Returns the instant on `day` whose local hour and minute are those of `timeOfDay`. */
export function combineDayAndTime(day: string, timeOfDay: Date): number {
  return parseDayKey(day).setHours(timeOfDay.getHours(), timeOfDay.getMinutes());
}
