import { beforeEach, expect, jest, test } from '@jest/globals';

import { editBody } from '../../src/services/editor/commands';
import { buildMarchDate } from '../support/calendar';
import { MemoryCloud } from '../support/memoryCloud';
import { launchPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

let older;
let newer;

async function settleAndRead() {
  for (const phone of [older, newer, older]) await phone.services.sync.syncNow();
  return older.readAllNotes();
}

beforeEach(async () => {
  const cloud = new MemoryCloud().connectPhone();
  older = await launchPhone({ loadCloud: async () => cloud });
  newer = await launchPhone({ loadCloud: async () => cloud });
  newer.clockOffsetMs = 60_000;
  for (const phone of [older, newer]) await phone.services.syncSetup.connectSync('backup password');
  await older.addNote({ id: 'note', body: 'start', date: buildMarchDate(15) });
  await settleAndRead();
});

test('a change is uploaded ten seconds after it is made', async () => {
  const isDirty = async () => (await older.queryRows('SELECT dirty FROM notes'))[0].dirty === 1;
  older.services.sync.startWatching();
  await older.services.sync.syncNow();
  jest.useFakeTimers();
  await older.services.notes.setAttributes(['note'], { pinned: true });

  await jest.advanceTimersByTimeAsync(9_999);
  await older.services.sync.task.runExclusively(() => {});
  expect(await isDirty()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  await waitUntil(async () => expect(await isDirty()).toBe(false));
});

test('a newer pin does not revert an edit, and makes no copy', async () => {
  await older.visitNote('note', (session) => editBody(session, 'edited'));
  await newer.services.notes.setAttributes(['note'], { pinned: true });
  expect(await settleAndRead()).toMatchObject([{ pinned: true, content: { body: 'edited' } }]);
});

test('a newer pin does not revert a moved date', async () => {
  await older.services.notes.setAttributes(['note'], { date: buildMarchDate(20) });
  await newer.services.notes.setAttributes(['note'], { pinned: true });
  expect(await settleAndRead()).toMatchObject([{ pinned: true, date: buildMarchDate(20) }]);
});

test('a newer color does not leave the plain text of a note that was locked', async () => {
  await older.services.lock.setPin('246810');
  await older.lockNote('note');
  await newer.services.notes.setAttributes(['note'], { colorId: 1 });
  await settleAndRead();
  expect(await newer.readAllNotes()).toMatchObject([{ content: { type: 'encrypted' } }]);
});

test('a newer delete leaves an edit as a copy outside the trash', async () => {
  await older.visitNote('note', (session) => editBody(session, 'edited'));
  await newer.services.notes.trashNotes(['note']);
  expect((await settleAndRead()).filter((note) => note.deletedAt === null)).toMatchObject([
    { content: { body: 'edited' } },
  ]);
});
