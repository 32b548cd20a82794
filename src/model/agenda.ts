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

export type AgendaEntry = { time: number } & (
  | { type: 'note'; note: NoteSummary; date: NoteDate }
  | { type: 'reminder'; note: NoteSummary }
  | { type: 'event'; event: DeviceEvent }
);

/** Groups one month's entries by local day. Days and entries are in time order. */
export function buildAgenda(
  notes: readonly NoteSummary[],
  events: readonly DeviceEvent[],
  { from, to }: TimeRange,
): Map<string, AgendaEntry[]> {
  const entries: AgendaEntry[] = [];

  for (const note of notes) {
    if (note.date)
      entries.push({ type: 'note', time: getStartTime(note.date), note, date: note.date });
    for (const time of note.reminder ? listOccurrencesBetween(note.reminder, from, to) : []) {
      entries.push({ type: 'reminder', time, note });
    }
  }
  for (const event of events)
    entries.push({ type: 'event', time: getStartTime(event.date), event });

  const entriesInRange = entries
    .filter(({ time }) => time >= from && time <= to)
    .sort((first, second) => first.time - second.time);
  return groupByKey(entriesInRange, (entry) => toDayKey(entry.time));
}
