import type { DeviceEvent } from './calendar';
import { groupByKey } from './collections';
import { toDayKey } from './days';
import type { NoteDate } from './note';
import { getStartTime } from './noteDate';
import { listOccurrencesBetween } from './reminders';
import type { NoteSummary } from './summary';

/** Epoch milliseconds, both ends included. */
export interface TimeRange {
  from: number;
  to: number;
}

export type NoteEntry = { time: number; note: NoteSummary } & (
  { type: 'note'; date: NoteDate } | { type: 'reminder' }
);

export type AgendaEntry = NoteEntry | { type: 'event'; time: number; event: DeviceEvent };

/** Lists the dates and reminder occurrences in a range of at most a month. */
export function listNoteEntries(
  notes: readonly NoteSummary[],
  { from, to }: TimeRange,
): NoteEntry[] {
  const entries: NoteEntry[] = [];
  for (const note of notes) {
    if (note.date)
      entries.push({ type: 'note', time: getStartTime(note.date), note, date: note.date });
    for (const time of note.reminder ? listOccurrencesBetween(note.reminder, from, to) : [])
      entries.push({ type: 'reminder', time, note });
  }
  return entries.filter(({ time }) => time >= from && time <= to);
}

export function listEventEntries(events: readonly DeviceEvent[]): AgendaEntry[] {
  return events.map((event) => ({ type: 'event', time: getStartTime(event.date), event }));
}

/** Both the days and each day's entries are in time order. */
export function groupEntriesByDay<Entry extends AgendaEntry>(
  entries: readonly Entry[],
): Map<string, Entry[]> {
  return groupByKey(
    [...entries].sort((first, second) => first.time - second.time),
    (entry) => toDayKey(entry.time),
  );
}
