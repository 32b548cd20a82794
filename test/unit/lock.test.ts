import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { editBody, editItemText, getSessionItems } from '../../src/services/editor/commands';
import { buildMarchDate, EVENT_OPTIONS, launchCalendarPhone } from '../support/calendar';
import { failEachStatement } from '../support/faults';
import { waitUntil } from '../support/waitUntil';

const PIN = '246810';
const NEW_PIN = '135791';

let phone;
let noteId;

const isUnlocked = () => phone.services.keyring.isUnlocked;
const unlockWithPin = (pin) => phone.services.lock.unlockWithPin(pin);

beforeEach(async () => {
  phone = await launchCalendarPhone();
  await phone.services.lock.setPin(PIN);
  noteId = await phone.addNote({ title: 'Diary', body: 'secret' });
  await phone.lockNote(noteId);
});

describe('locking a dated checklist with a reminder', () => {
  let listId;

  async function dumpEverything() {
    const tables = await phone.queryRows(`SELECT name FROM sqlite_master WHERE type = 'table'`);
    const rows = await Promise.all(
      tables.map(({ name }) => phone.queryRows(`SELECT * FROM ${name}`)),
    );
    return JSON.stringify([
      rows,
      Object.values(phone.simulator).map((part) => part.store.getState()),
    ]);
  }

  beforeEach(async () => {
    const { calendar, reminders } = phone.services;
    phone.services.startBackgroundWork();
    listId = await phone.addNote({
      list: 'zebra42',
      date: buildMarchDate(15),
      reminder: { fireAt: Date.now() + 60_000, repeat: 'daily' },
    });
    await phone.visitNote(listId, (session) =>
      editItemText(session, getSessionItems(session)[0].id, 'zebra42!'),
    );
    await calendar.addEvent(listId, { ...EVENT_OPTIONS, includesText: true });
    await reminders.requestPermission();
    phone.simulator.notifications.deliverDueNotifications(Date.now() + 60_000);
    expect(phone.simulator.notifications.store.getState().tray).toMatchObject([
      { title: 'zebra42!' },
    ]);
  });

  test('leaves its text in no table, notification or event', async () => {
    await phone.lockNote(listId);
    await waitUntil(async () => expect(await dumpEverything()).not.toContain('zebra42'));
  });

  test('clears an event that was unlinked and kept', async () => {
    await phone.services.calendar.unlinkEvent(listId, 'keep');
    await phone.lockNote(listId);
    await waitUntil(async () => expect(await dumpEverything()).not.toContain('zebra42'));
  });

  test('clears the event once the calendar can be reached again, even if its text was edited', async () => {
    const [event] = phone.simulator.calendar.events;
    phone.simulator.calendar.editEvent(event.id, { notes: `edited ${event.notes}\nmy footer` });
    phone.simulator.permissions.store.setState({ calendar: 'denied' });
    await phone.lockNote(listId);
    await phone.services.calendar.watcher.refreshLinks();

    phone.simulator.permissions.store.setState({ calendar: 'granted' });
    phone.simulator.system.leaveAndReturn();
    await waitUntil(() =>
      expect(phone.simulator.calendar.events[0].notes).toBe(`tickfold://note/${listId}\nmy footer`),
    );
  });
});

describe('a locked note', () => {
  test('matches by content while unlocked', async () => {
    expect(await phone.searchNotes('diary secret')).toHaveLength(1);
  });

  test('matches only by title until unlocked', async () => {
    await phone.launchApp();
    expect(await phone.searchNotes('secret')).toEqual([]);
    expect(await phone.searchNotes('diary')).toMatchObject([{ highlights: { snippet: null } }]);
  });

  test('does not open until unlocked', async () => {
    await phone.launchApp();
    await expect(phone.services.editors.openSession(noteId)).rejects.toThrow('unlockRequired');
  });

  test('has a clone that stays locked', async () => {
    const cloneId = await phone.services.notes.cloneNote(noteId);
    expect(await phone.readNote(cloneId)).toMatchObject({
      locked: true,
      content: { type: 'encrypted' },
    });
    expect(await phone.readText(cloneId)).toBe('secret');
  });

  test('that is new and still empty stays locked across the timeout', async () => {
    const { editors } = phone.services;
    const session = await editors.openSession('new', { type: 'text' });
    session.setLocked(true);
    phone.services.keyring.dropKeys();
    editors.releaseSession(session);

    await unlockWithPin(PIN);
    expect((await editors.openSession('new', { type: 'text' })).state.locked).toBe(true);
  });

  test('has text encrypted that is saved after the key is dropped', async () => {
    const session = await phone.services.editors.openSession(noteId);
    editBody(session, 'secrets');
    phone.services.keyring.dropKeys();
    await session.autosaver.flushChanges();

    expect((await phone.readNote(noteId)).content.type).toBe('encrypted');
    await unlockWithPin(PIN);
    expect(await phone.readText(noteId)).toBe('secrets');
  });
});

describe('the PIN', () => {
  test('is accepted in Arabic digits', async () => {
    await phone.launchApp();
    await unlockWithPin('٢٤٦٨١٠');
    expect(isUnlocked()).toBe(true);
  });

  test('has a key that is stored nowhere', async () => {
    const { key } = phone.services.keyring.requireKeys();
    expect(
      JSON.stringify([
        await phone.queryRows('SELECT * FROM settings'),
        phone.simulator.secrets.store.getState(),
      ]),
    ).not.toContain(key);
  });

  test('five wrong tries cause a 30-second wait that a restart and a clock change do not shorten', async () => {
    jest.useFakeTimers();
    for (let count = 0; count < 5; count++)
      await expect(unlockWithPin('000000')).rejects.toThrow('pinWrong');
    phone.clockOffsetMs = 3_600_000;
    await phone.launchApp();

    await jest.advanceTimersByTimeAsync(29_000);
    await expect(unlockWithPin(PIN)).rejects.toThrow('pinWait');
    await jest.advanceTimersByTimeAsync(1_000);
    await unlockWithPin(PIN);
  });

  test('works on a full disk, after one wait', async () => {
    jest.useFakeTimers();
    await phone.launchApp();
    phone.simulator.disk.store.setState({ isFull: true });
    await expect(unlockWithPin(PIN)).rejects.toThrow('pinWait');

    await jest.advanceTimersByTimeAsync(30_000);
    await unlockWithPin(PIN);
    expect(isUnlocked()).toBe(true);
  });

  test('a failure at any step of a change leaves the old PIN working', async () => {
    const failureCount = await failEachStatement(
      phone,
      () => phone.services.lock.setPin(NEW_PIN),
      async () => {
        await phone.launchApp();
        await unlockWithPin(PIN);
        expect(await phone.readText(noteId)).toBe('secret');
      },
    );
    expect(failureCount).toBeGreaterThan(5);

    await phone.launchApp();
    await unlockWithPin(NEW_PIN);
    expect(await phone.readText(noteId)).toBe('secret');
  });

  test('a change re-encrypts without counting as an edit', async () => {
    const before = await phone.readNote(noteId);
    await phone.services.lock.setPin(NEW_PIN);

    const after = await phone.readNote(noteId);
    expect(after.content.salt).not.toBe(before.content.salt);
    expect(after).toMatchObject({
      textRevision: before.textRevision,
      updatedAt: before.updatedAt + 1,
    });
  });

  test('removal unlocks the notes', async () => {
    await phone.services.lock.removePin();
    expect(await phone.readNote(noteId)).toMatchObject({
      locked: false,
      content: { body: 'secret' },
    });
  });
});

describe('biometrics', () => {
  beforeEach(() => phone.services.lock.setBiometricsEnabled(true));

  test('release the key, also after a PIN change', async () => {
    await phone.services.lock.setPin(NEW_PIN);
    await phone.launchApp();
    await phone.services.lock.unlockWithBiometrics();
    expect(await phone.readText(noteId)).toBe('secret');
  });

  test.each([
    [{ key: null }, 'biometricsChanged'],
    [{ isRecognized: false }, 'biometricsFailed'],
  ])('in the state %j do not unlock', async (state, code) => {
    await phone.launchApp();
    phone.simulator.biometrics.store.setState(state);
    await expect(phone.services.lock.unlockWithBiometrics()).rejects.toThrow(code);
    expect(isUnlocked()).toBe(false);
  });
});

describe('the timeout', () => {
  // Moves past the calendar permission dialog that the set-up showed.
  beforeEach(() => void (phone.clockOffsetMs += 5_000));

  function leaveFor(seconds) {
    phone.simulator.system.setActivity('background');
    phone.clockOffsetMs += seconds * 1_000;
    phone.simulator.system.setActivity('active');
  }

  test.each([
    [0, 0, false],
    [60, 50, true],
    [60, 60, false],
    [300, -10, false],
  ])(
    'of %d s, after %d s away, leaves isUnlocked %s',
    async (lockTimeoutSec, seconds, expected) => {
      await phone.services.changeSettings({ lockTimeoutSec });
      leaveFor(seconds);
      expect(isUnlocked()).toBe(expected);
    },
  );

  test.each([
    [120, 'dialog', true],
    [600, 'dialog', false],
    [20, 'handOff', true],
    [40, 'handOff', false],
  ])('after %d s in the app’s own %s, leaves isUnlocked %s', async (seconds, kind, expected) => {
    await phone.services.runSystemUi(async () => leaveFor(seconds), kind);
    expect(isUnlocked()).toBe(expected);
  });
});
