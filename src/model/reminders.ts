import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';

import { AppError } from './errors';
import type { Reminder } from './note';

/** iOS keeps only 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
/** How far ahead a repeat is scheduled when the system cannot repeat it. */
const MAX_OCCURRENCES_AHEAD = 30;
const LAST_DAY_IN_EVERY_MONTH = 28;

const PERIODS = {
  daily: { addPeriods: addDays, countPeriods: differenceInDays },
  weekly: { addPeriods: addWeeks, countPeriods: differenceInWeeks },
  monthly: { addPeriods: addMonths, countPeriods: differenceInMonths },
};

/** Counting from the first date keeps the local time across DST, and the 31st after February. */
export function listOccurrences(
  { fireAt, repeat }: Reminder,
  after: number,
  count: number,
): number[] {
  if (repeat === 'none') return fireAt > after ? [fireAt] : [];

  const { addPeriods, countPeriods } = PERIODS[repeat];
  const occurrences: number[] = [];
  for (
    let index = Math.max(0, countPeriods(after, fireAt) - 1);
    occurrences.length < count;
    index++
  ) {
    const time = addPeriods(fireAt, index).getTime();
    if (time > after) occurrences.push(time);
  }
  return occurrences;
}

export function getNextOccurrence(reminder: Reminder | null, now: number): number | undefined {
  return reminder ? listOccurrences(reminder, now, 1)[0] : undefined;
}

/** The interval includes both ends and is at most a month long. */
export function listOccurrencesBetween(reminder: Reminder, from: number, to: number): number[] {
  return listOccurrences(reminder, from - 1, 32).filter((time) => time <= to);
}

export interface PlannedNotification {
  noteId: string;
  /** A repeating trigger has no start date: the system fires it at every matching local time. */
  trigger: Reminder;
}

function canSystemRepeat({ fireAt, repeat }: Reminder, now: number): boolean {
  if (repeat === 'none') return false;
  if (repeat === 'monthly' && new Date(fireAt).getDate() > LAST_DAY_IN_EVERY_MONTH) return false;
  return PERIODS[repeat].addPeriods(fireAt, -1).getTime() <= now;
}

/** Plans the system's schedule. Every reminder gets its next occurrence before any gets a second. */
export function planNotifications(
  notes: readonly { id: string; reminder: Reminder | null }[],
  now: number,
): PlannedNotification[] {
  const candidates = notes.flatMap(({ id: noteId, reminder }) => {
    if (!reminder) return [];
    const isRepeatedBySystem = canSystemRepeat(reminder, now);

    return listOccurrences(reminder, now, isRepeatedBySystem ? 1 : MAX_OCCURRENCES_AHEAD).map(
      (time, rank) => {
        const trigger: Reminder = isRepeatedBySystem ? reminder : { fireAt: time, repeat: 'none' };
        return { rank, time, notification: { noteId, trigger } };
      },
    );
  });

  return candidates
    .sort((first, second) => first.rank - second.rank || first.time - second.time)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ notification }) => notification);
}

/** Returns the reminder to store for the user's choice, and throws if that choice is in the past. */
export function reviseReminder(current: Reminder | null, chosen: Reminder, now: number): Reminder {
  if (chosen.fireAt <= now) throw new AppError('timeInPast');

  // Saving "monthly from 31 January" unchanged in February must not move it to the 28th for good.
  const isUnchanged =
    current?.repeat === chosen.repeat && getNextOccurrence(current, now) === chosen.fireAt;
  return isUnchanged ? current : chosen;
}
