import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import { readListIds } from '../../src/db/noteLists';
import type { Services } from '../../src/services/services';

/** Dates the first notes on Home, within 90 days from today, and links each to a new event. */
export async function linkSampleNotes(
  { database, notes, calendar }: Services,
  noteCount: number,
): Promise<void> {
  const noteIds = await database.read((reader) =>
    readListIds(reader, { status: 'active', sort: 'edited' }, Date.now()),
  );
  await calendar.watcher.requestAccess();

  for (const [index, noteId] of noteIds.slice(0, noteCount).entries()) {
    const start = setHours(addDays(startOfToday(), Math.floor(index * 1.5) % 90), 9 + (index % 8));
    await notes.setAttributes([noteId], {
      date: { allDay: false, startAt: start.getTime(), endAt: addHours(start, 1).getTime() },
    });
    await calendar.addEvent(noteId, {
      calendarId: 'personal',
      alertMinutesBefore: null,
      includesText: false,
    });
  }
}
