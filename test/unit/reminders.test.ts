import { beforeEach, describe, expect, test } from '@jest/globals';
import { format } from 'date-fns';
import fc from 'fast-check';

import { listOccurrences, planNotifications, reviseReminder } from '../../src/model/reminders';
import { launchPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

const parseLocalTime = (text) => new Date(text).getTime();

function formatOccurrences(firstTime, repeat, count) {
  const fireAt = parseLocalTime(firstTime);
  return listOccurrences({ fireAt, repeat }, fireAt, count).map((time) =>
    format(time, 'd MMM HH:mm xxx'),
  );
}

describe('occurrences', () => {
  test.each(['Europe/Berlin', 'Pacific/Auckland', 'America/Los_Angeles'])(
    'monthly from 31 January returns to the 31st, in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const localTimes = formatOccurrences('2027-01-31T09:00', 'monthly', 3).map((text) =>
        text.slice(0, -7),
      );
      expect(localTimes).toEqual(['28 Feb 09:00', '31 Mar 09:00', '30 Apr 09:00']);
    },
  );

  test('daily at 08:00 stays at 08:00 when Berlin changes its clocks', () => {
    setTimeZone('Europe/Berlin');
    expect(formatOccurrences('2027-03-26T08:00', 'daily', 2)).toEqual([
      '27 Mar 08:00 +01:00',
      '28 Mar 08:00 +02:00',
    ]);
  });

  test('starting from any later time skips and repeats nothing', () => {
    setTimeZone('America/Los_Angeles');
    const fireAt = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(
        fc.record({ fireAt, repeat: fc.constantFrom('daily', 'weekly', 'monthly') }),
        fc.nat(40),
        (reminder, index) => {
          const all = listOccurrences(reminder, 0, 43);
          expect(listOccurrences(reminder, all[index] - 1, 2)).toEqual(all.slice(index, index + 2));
        },
      ),
    );
  });

  test('saving an unchanged monthly reminder in February keeps its first date', () => {
    const current = { fireAt: parseLocalTime('2027-01-31T09:00'), repeat: 'monthly' };
    const chosen = { fireAt: parseLocalTime('2027-02-28T09:00'), repeat: 'monthly' };
    expect(reviseReminder(current, chosen, parseLocalTime('2027-02-10T12:00'))).toBe(current);
  });
});

describe('the planner', () => {
  test.each([
    ['2027-01-09T08:00', 'daily', 'daily'],
    ['2027-01-12T08:00', 'daily', 'none'],
    ['2027-01-28T08:00', 'monthly', 'monthly'],
    ['2027-01-31T08:00', 'monthly', 'none'],
  ])(
    'on 8 January, %s %s uses a system trigger that repeats: %s',
    (firstTime, repeat, expected) => {
      const reminder = { fireAt: parseLocalTime(firstTime), repeat };
      const [first] = planNotifications(
        [{ id: 'note', reminder }],
        parseLocalTime('2027-01-08T12:00'),
      );
      expect(first.trigger).toEqual({ fireAt: reminder.fireAt, repeat: expected });
    },
  );

  test('under the cap, every reminder gets its next occurrence first', () => {
    const notes = Array.from({ length: 50 }, (_, index) => ({
      id: String(index),
      reminder: { fireAt: Date.UTC(2027, 5, index), repeat: 'daily' },
    }));
    const plan = planNotifications(notes, Date.UTC(2027, 0));
    expect(plan).toHaveLength(60);
    expect(new Set(plan.map(({ noteId }) => noteId)).size).toBe(50);
  });
});

describe('the system schedule', () => {
  let phone;
  let noteId;

  const getScheduled = () => phone.simulator.notifications.store.getState().scheduled;

  async function readMissedAfterRelaunch() {
    phone.clockOffsetMs = 120_000;
    await phone.launchApp();
    await phone.services.reminders.rearmReminders();
    return phone.services.reminders.store.getState().missedNotes;
  }

  beforeEach(async () => {
    phone = await launchPhone();
    noteId = await phone.addNote({
      title: 'Call',
      body: 'Ask about dates',
      reminder: { fireAt: Date.now() + 60_000, repeat: 'none' },
    });
    phone.services.reminders.startWatching();
    await phone.services.reminders.requestPermission();
  });

  test('holds the note’s title and text', () => {
    expect(getScheduled()).toMatchObject([{ noteId, title: 'Call', body: 'Ask about dates' }]);
  });

  test('is emptied by trashing the note', async () => {
    await phone.services.notes.trashNotes([noteId]);
    await waitUntil(() => expect(getScheduled()).toEqual([]));
  });

  test('is armed again on return to the foreground', async () => {
    phone.simulator.notifications.store.setState({ scheduled: [] });
    phone.simulator.system.leaveAndReturn();
    await waitUntil(() => expect(getScheduled()).toHaveLength(1));
  });

  test('a reminder due while the phone was off is missed at the next launch', async () => {
    expect(await readMissedAfterRelaunch()).toMatchObject([{ id: noteId }]);
  });

  test('a reminder that reached the tray is not missed', async () => {
    phone.simulator.notifications.deliverDueNotifications(Date.now() + 60_000);
    expect(await readMissedAfterRelaunch()).toEqual([]);
  });
});
