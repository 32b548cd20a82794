import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { splitIntoBatches } from './collections';

/** Both ends are `yyyy-MM-dd` days, and both are included. */
export interface DayRange {
  from: string;
  to: string;
}

/** Returns the local calendar day as `yyyy-MM-dd`, which sorts as text. */
export function toDayKey(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the local start of the day. */
export function parseDayKey(day: string): Date {
  return parseISO(day);
}

/** Returns rows of seven days, with null for the days outside the month. */
export function buildMonthWeeks(month: Date, firstWeekday: number): (Date | null)[][] {
  const start = startOfMonth(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(month) });
  const leadingCount = (start.getDay() - firstWeekday + 7) % 7;
  const cellCount = Math.ceil((leadingCount + days.length) / 7) * 7;
  return splitIntoBatches(
    Array.from({ length: cellCount }, (_, index) => days[index - leadingCount] ?? null),
    7,
  );
}
