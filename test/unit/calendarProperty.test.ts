import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { editTitle } from '../../src/services/editor/commands';
import {
  buildMarchDate,
  EVENT_OPTIONS,
  launchCalendarPhone,
  toEventTimes,
} from '../support/calendar';

const APP_ACTIONS = {
  add: ({ phone, noteId }) => phone.services.calendar.addEvent(noteId, EVENT_OPTIONS),
  refresh: ({ phone, noteId }) => phone.services.calendar.watcher.refreshLinks(noteId),
  moveCalendar: ({ phone, noteId, index }) =>
    phone.services.calendar.moveEvent(noteId, index % 2 ? 'team' : 'personal'),
};

/** Each gives a value that no other step gives. */
const OUTSIDE_EDITS = {
  outsideTitle: (index) => ({ title: `outside ${index}` }),
  outsideRoom: (index) => ({ location: `room ${index}` }),
  outsideAlarm: (index) => ({ alarms: [{ relativeOffset: -1 - index }] }),
  outsideMove: (index) => toEventTimes(buildMarchDate(index, 2)),
};

/** Fails every statement after the first `statementCount`, as if the process had died there. */
async function runUntilCrash(phone, statementCount, action) {
  let remainingCount = statementCount;
  phone.simulator.disk.onStatement = (sql) => {
    if (sql !== 'ROLLBACK' && remainingCount-- <= 0) throw new Error('injected crash');
  };
  await Promise.allSettled([action()]);
  phone.simulator.disk.onStatement = () => {};
  if (remainingCount < 0) await phone.launchApp();
}

const step = fc.record({
  name: fc.constantFrom(
    ...Object.keys(APP_ACTIONS),
    ...Object.keys(OUTSIDE_EDITS),
    'add',
    'refresh',
    'noteTitle',
    'noteDate',
    'newEventId',
  ),
  crashAfter: fc.oneof(fc.constant(Infinity), fc.nat(14)),
});

test.each(['android', 'ios'])(
  'on %s, mixed edits and crashes make no duplicate and lose no outside edit',
  async (platform) => {
    const phone = await launchCalendarPhone(platform);
    const calendarApp = phone.simulator.calendar;

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
        calendarApp.store.setState({ events: [] });
        const noteId = await phone.addNote({ title: 'start', date: buildMarchDate(28) });
        const expectedFields = {};
        let hasEvent = false;

        for (const [index, { name, crashAfter }] of steps.entries()) {
          const [event] = calendarApp.events;
          if (name in APP_ACTIONS) {
            await runUntilCrash(phone, crashAfter, () =>
              APP_ACTIONS[name]({ phone, noteId, index }),
            );
          } else if (name === 'noteTitle') {
            await phone.visitNote(noteId, (session) => editTitle(session, `note ${index}`));
          } else if (name === 'noteDate') {
            await phone.services.notes.setAttributes([noteId], { date: buildMarchDate(index) });
            delete expectedFields.startDate;
            delete expectedFields.endDate;
          } else if (event && name === 'newEventId') {
            calendarApp.editEvent(event.id, { id: `resynced ${index}` });
          } else if (event) {
            calendarApp.editEvent(event.id, OUTSIDE_EDITS[name](index));
            Object.assign(expectedFields, OUTSIDE_EDITS[name](index));
          }
          hasEvent ||= calendarApp.events.length > 0;
          expect(calendarApp.events.length).toBeLessThanOrEqual(1);
        }

        await phone.services.calendar.watcher.refreshLinks(noteId);
        const note = await phone.readNote(noteId);
        expect(calendarApp.events).toMatchObject(
          hasEvent ? [{ title: note.title, ...expectedFields }] : [],
        );
        expect(calendarApp.events).toMatchObject(hasEvent ? [toEventTimes(note.date)] : []);
      }),
      { numRuns: 200 },
    );
  },
);
