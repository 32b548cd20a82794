import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { parseBackupFile } from '../../src/services/backup/backupFile';
import { listEventsWithoutNotes } from '../../src/services/calendar/otherEvents';
import { editBody, editTitle } from '../../src/services/editor/commands';
import {
  buildMarchDate,
  EVENT_OPTIONS,
  launchCalendarPhone,
  readLinkState,
  toEventTimes,
} from '../support/calendar';

const MARCH = { from: Date.UTC(2027, 2, 1), to: Date.UTC(2027, 3, 1) - 1 };

describe.each(['android', 'ios'])('on %s', (platform) => {
  let phone;
  let calendarApp;
  let noteId;

  const addEvent = (options = {}) =>
    phone.services.calendar.addEvent(noteId, { ...EVENT_OPTIONS, ...options });
  const refreshLinks = () => phone.services.calendar.watcher.refreshLinks();
  const setNoteDate = (date) => phone.services.notes.setAttributes([noteId], { date });

  async function readNoteDate() {
    await refreshLinks();
    return (await phone.readNote(noteId)).date;
  }

  async function editAndRefresh(edit, text) {
    await phone.visitNote(noteId, (session) => edit(session, text));
    await refreshLinks();
  }

  beforeEach(async () => {
    phone = await launchCalendarPhone(platform);
    calendarApp = phone.simulator.calendar;
    noteId = await phone.addNote({ title: 'Dentsit', body: 'private', date: buildMarchDate(15) });
  });

  describe('adding', () => {
    test('copies the title and a link, and not the text', async () => {
      await addEvent({ alertMinutesBefore: 10 });
      expect(calendarApp.events).toMatchObject([
        { title: 'Dentsit', notes: `tickfold://note/${noteId}`, alarms: [{ relativeOffset: -10 }] },
      ]);
    });

    test.each(['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata'])(
      'an all-day event in %s covers 15 March only',
      async (timeZone) => {
        setTimeZone(timeZone);
        await setNoteDate({ allDay: true, day: '2027-03-15' });
        await addEvent();
        await editAndRefresh(editTitle, 'Dentist');

        const expected = {
          android: {
            startDate: '2027-03-15T00:00:00.000Z',
            endDate: '2027-03-16T00:00:00.000Z',
            timeZone: 'UTC',
          },
          ios: toEventTimes({
            startAt: new Date(2027, 2, 15),
            endAt: new Date(2027, 2, 15, 23, 59, 59),
          }),
        };
        expect(calendarApp.events).toMatchObject([{ allDay: true, ...expected[platform] }]);
        expect(await readNoteDate()).toEqual({ allDay: true, day: '2027-03-15' });
      },
    );

    test('a double tap makes one event', async () => {
      await Promise.all([addEvent(), addEvent()]);
      expect(calendarApp.events).toHaveLength(1);
    });

    test('a crash before the id is stored leaves one event, which is found again', async () => {
      const unsubscribe = calendarApp.store.subscribe(() =>
        phone.simulator.disk.store.setState({ isFull: true }),
      );
      await expect(addEvent()).rejects.toThrow('calendarFailed');
      unsubscribe();
      phone.simulator.disk.store.setState({ isFull: false });

      await phone.launchApp();
      expect(await readLinkState(phone, noteId)).toBe('linked');
      expect(calendarApp.events).toHaveLength(1);
    });

    test('a second phone links to the marked event, and leaves another event with the old id alone', async () => {
      await addEvent();
      const [event] = calendarApp.events;
      phone = await launchCalendarPhone(platform);
      phone.simulator.calendar.insertEvent({ ...event, title: 'Stranger', notes: null });
      phone.simulator.calendar.insertEvent({ ...event, id: 'other-id' });

      await phone.addNote({ id: noteId, title: 'Dentsit', date: buildMarchDate(15) });
      await addEvent();
      await editAndRefresh(editTitle, 'Dentist');
      expect(phone.simulator.calendar.events).toMatchObject([
        { title: 'Stranger' },
        { title: 'Dentist' },
      ]);
    });

    test('included text follows the note', async () => {
      await addEvent({ includesText: true });
      await editAndRefresh(editBody, 'bring the card');
      expect(calendarApp.events[0].notes).toBe(`bring the card\n\ntickfold://note/${noteId}?text`);
    });
  });

  describe('a linked note', () => {
    const editOutside = (patch) => calendarApp.editEvent(calendarApp.events[0].id, patch);

    beforeEach(() => addEvent());

    test('follows a move in the calendar app', async () => {
      editOutside(toEventTimes(buildMarchDate(20)));
      expect(await readNoteDate()).toEqual(buildMarchDate(20));
    });

    test('fixing its title keeps the length, room and alarm set outside', async () => {
      const outsideEdits = {
        ...toEventTimes(buildMarchDate(15, 2)),
        location: 'Room 4',
        alarms: [{ relativeOffset: -5 }],
      };
      editOutside(outsideEdits);
      await editAndRefresh(editTitle, 'Dentist');
      expect(calendarApp.events).toMatchObject([{ ...outsideEdits, title: 'Dentist' }]);
    });

    test('does not overwrite a title that was changed outside', async () => {
      editOutside({ title: 'Dr Ruiz' });
      await editAndRefresh(editTitle, 'Dentist');
      expect(calendarApp.events[0].title).toBe('Dr Ruiz');
    });

    test('a date from sync moves the event and is not reverted by it', async () => {
      await setNoteDate(buildMarchDate(22));
      expect(await readNoteDate()).toEqual(buildMarchDate(22));
      expect(calendarApp.events).toMatchObject([toEventTimes(buildMarchDate(22))]);
    });

    test('finds its event after the id changes and it moves by months', async () => {
      editOutside({ id: 'new-id', ...toEventTimes(buildMarchDate(150)) });
      expect(await readNoteDate()).toEqual(buildMarchDate(150));
    });

    test('never writes to an event that has lost the marker', async () => {
      editOutside({ notes: 'my own words' });
      await editAndRefresh(editTitle, 'Dentist');
      await phone.services.calendar.unlinkEvent(noteId, 'remove');
      expect(calendarApp.events).toMatchObject([{ title: 'Dentsit' }]);
    });

    test('reports a deleted event, and does not recreate it', async () => {
      calendarApp.removeEvent(calendarApp.events[0].id);
      expect(await readLinkState(phone, noteId)).toBe('removed');
      expect(calendarApp.events).toEqual([]);
    });

    test('keeps the link while permission is away', async () => {
      phone.simulator.permissions.store.setState({ calendar: 'denied' });
      expect(await readLinkState(phone, noteId)).toBe('noAccess');
      phone.simulator.permissions.store.setState({ calendar: 'granted' });
      expect(await readLinkState(phone, noteId)).toBe('linked');
    });

    test('moves to another calendar with its room', async () => {
      editOutside({ location: 'Room 4' });
      await phone.services.calendar.moveEvent(noteId, 'team');
      expect(calendarApp.events).toMatchObject([{ calendarId: 'team', location: 'Room 4' }]);
    });

    test('stays in its calendar if the move fails', async () => {
      await expect(phone.services.calendar.moveEvent(noteId, 'holidays')).rejects.toThrow(
        'calendarFailed',
      );
      await refreshLinks();
      expect(calendarApp.events).toMatchObject([{ calendarId: 'personal' }]);
    });

    test('is not linked again by itself after Unlink', async () => {
      await phone.services.calendar.unlinkEvent(noteId, 'keep');
      await editAndRefresh(editTitle, 'Dentist');
      expect(await readLinkState(phone, noteId)).toBe('dated');
      expect(calendarApp.events).toMatchObject([{ title: 'Dentsit' }]);
    });

    test('Add after Unlink reuses the kept event, with the chosen calendar and alert', async () => {
      await phone.services.calendar.unlinkEvent(noteId, 'keep');
      await addEvent({ calendarId: 'team', alertMinutesBefore: 10 });
      expect(calendarApp.events).toMatchObject([
        { calendarId: 'team', alarms: [{ relativeOffset: -10 }] },
      ]);
    });

    test('finds its event again after a permanent delete and a restore', async () => {
      const { backup, notes } = phone.services;
      const file = parseBackupFile(await backup.buildBackup('password'));
      await notes.deletePermanently([noteId]);
      await backup.restoreBackup(file, 'password', jest.fn());

      const [restoredNote] = await phone.readAllNotes();
      expect(await readLinkState(phone, restoredNote.id)).toBe('linked');
    });

    test('causes no write when nothing changed', async () => {
      const onWrite = jest.fn();
      calendarApp.store.subscribe(onWrite);
      phone.services.database.subscribe(onWrite);
      await refreshLinks();
      expect(onWrite).not.toHaveBeenCalled();
    });
  });

  describe('a note attached to the third occurrence of a weekly event', () => {
    beforeEach(async () => {
      calendarApp.insertEvent({
        id: 'series',
        calendarId: 'team',
        title: 'Stand-up',
        recurrenceRule: { frequency: 'weekly' },
        ...toEventTimes(buildMarchDate(2)),
      });
      const occurrences = await listEventsWithoutNotes(phone.services, MARCH);
      await phone.services.calendar.attachEvent(noteId, occurrences[2]);
    });

    test('follows that occurrence', async () => {
      calendarApp.editEvent('series', toEventTimes(buildMarchDate(2, 3)));
      expect(await readNoteDate()).toEqual(buildMarchDate(16, 3));
    });

    test('never changes or deletes the event', async () => {
      const originalEvents = calendarApp.events;
      await setNoteDate(buildMarchDate(25));
      await editAndRefresh(editTitle, 'Minutes');
      await phone.services.calendar.unlinkEvent(noteId, 'remove');
      expect(calendarApp.events).toBe(originalEvents);
    });

    test('hides only that occurrence from the events without notes', async () => {
      const events = await listEventsWithoutNotes(phone.services, MARCH);
      expect(events.map(({ date }) => new Date(date.startAt).getDate())).toEqual([2, 9, 23, 30]);
    });
  });
});
