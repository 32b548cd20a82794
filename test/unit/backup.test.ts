import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { parseBackupFile } from '../../src/services/backup/backupFile';
import { editBody } from '../../src/services/editor/commands';
import { failEachStatement } from '../support/faults';
import { launchPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

const PASSWORD = 'correct horse';

let source;
let target;
let noteId;

const buildBackup = () => source.services.backup.buildBackup(PASSWORD);

async function restoreBackup(phone, bytes, decideClash = jest.fn(), password = PASSWORD) {
  return phone.services.backup.restoreBackup(parseBackupFile(bytes), password, decideClash);
}

async function readBodies(phone) {
  return (await phone.readAllNotes()).map((note) => note.content.body).sort();
}

beforeEach(async () => {
  source = await launchPhone();
  target = await launchPhone();
  noteId = await source.addNote({ title: 'Plan', body: 'original' });
});

test('the documented format decrypts with node:crypto alone', async () => {
  const file = Buffer.from(await buildBackup());

  const headerStart = file.indexOf('\n') + 1;
  const bodyStart = file.indexOf('\n', headerStart) + 1;
  const { salt, rounds } = JSON.parse(file.toString('utf8', headerStart, bodyStart));
  const key = pbkdf2Sync(
    PASSWORD.normalize('NFKC'),
    Buffer.from(salt, 'base64'),
    rounds,
    32,
    'sha256',
  );
  const decipher = createDecipheriv('aes-256-gcm', key, file.subarray(bodyStart, bodyStart + 12));
  decipher.setAAD(file.subarray(0, bodyStart)).setAuthTag(file.subarray(-16));
  const json = Buffer.concat([
    decipher.update(file.subarray(bodyStart + 12, -16)),
    decipher.final(),
  ]);

  expect(JSON.parse(json).notes).toMatchObject([{ title: 'Plan', content: { body: 'original' } }]);
});

test('a restore brings back items, labels, dates and color names', async () => {
  const label = await source.services.labels.addLabel('Work');
  await source.services.labels.addLabel('Unused');
  await source.services.changeSettings({ colorNames: { 1: 'Urgent' } });
  await source.addNote({
    list: '☑ tea\nrice',
    colorId: 1,
    archived: true,
    labelIds: [label.id],
    date: { allDay: true, day: '2027-03-15' },
  });

  await restoreBackup(target, await buildBackup());

  expect(await target.readPortableNotes()).toEqual(await source.readPortableNotes());
  expect(await target.queryRows('SELECT name FROM labels ORDER BY name')).toEqual([
    { name: 'Unused' },
    { name: 'Work' },
  ]);
  expect(target.services.settings.getState().colorNames).toEqual({ 1: 'Urgent' });
});

test('restoring 50 notes twice asks nothing, and after one edit asks once', async () => {
  for (let index = 1; index < 50; index++) await source.addNote({ body: `note ${index}` });
  const bytes = await buildBackup();
  const decideClash = jest.fn(async () => 'replace');

  await restoreBackup(target, bytes, decideClash);
  expect(await restoreBackup(target, bytes, decideClash)).toEqual({
    added: 0,
    replaced: 0,
    unchanged: 50,
  });
  expect(decideClash).not.toHaveBeenCalled();

  await target.visitNote(noteId, (session) => editBody(session, 'edited'));
  expect(await restoreBackup(target, bytes, decideClash)).toEqual({
    added: 0,
    replaced: 1,
    unchanged: 49,
  });
  expect(decideClash).toHaveBeenCalledTimes(1);
});

test.each([
  ['replace', ['original']],
  ['keepBoth', ['edited', 'original']],
  [undefined, ['edited']],
])('the decision %s, given twice, leaves %j', async (decision, expected) => {
  const bytes = await buildBackup();
  await source.visitNote(noteId, (session) => editBody(session, 'edited'));

  await restoreBackup(source, bytes, async () => decision);
  await restoreBackup(source, bytes, async () => decision);
  expect(await readBodies(source)).toEqual(expected);
});

test('without the PIN, a restore cannot replace a locked note', async () => {
  const bytes = await buildBackup();
  await source.services.lock.setPin('246810');
  await source.lockNote(noteId);
  await source.launchApp();
  expect(await restoreBackup(source, bytes, async () => 'replace')).toMatchObject({
    added: 1,
    replaced: 0,
  });
});

test('a note that was deleted for good returns under a new id', async () => {
  const bytes = await buildBackup();
  await source.services.notes.deletePermanently([noteId]);
  await restoreBackup(source, bytes);
  expect(await source.readAllNotes()).toMatchObject([
    { title: 'Plan', id: expect.not.stringMatching(noteId) },
  ]);
});

test('on a clean install, a locked checklist opens with its old PIN and its reminder is scheduled', async () => {
  const listId = await source.addNote({
    list: 'tea',
    reminder: { fireAt: Date.now() + 3_600_000, repeat: 'none' },
  });
  await source.services.lock.setPin('246810');
  await source.lockNote(listId);
  target.services.reminders.startWatching();
  await target.services.reminders.requestPermission();

  await restoreBackup(target, await buildBackup());
  await target.services.lock.addOtherPin('246810', (await target.readNote(listId)).content);

  expect(await target.readText(listId)).toBe('tea');
  await waitUntil(() =>
    expect(target.simulator.notifications.store.getState().scheduled).toMatchObject([
      { noteId: listId },
    ]),
  );
});

test('a failure at any step of a restore changes nothing', async () => {
  await source.addNote({
    list: 'tea',
    labelIds: [(await source.services.labels.addLabel('Work')).id],
  });
  await target.addNote({ id: noteId, body: 'local' });
  const bytes = await buildBackup();
  const originalNotes = await target.readPortableNotes();

  const failureCount = await failEachStatement(
    target,
    () => restoreBackup(target, bytes, async () => 'replace'),
    async () => expect(await target.readPortableNotes()).toEqual(originalNotes),
  );
  expect(failureCount).toBeGreaterThan(10);
});

describe('a bad file', () => {
  const replaceText = (bytes, pattern, text) =>
    Buffer.from(Buffer.from(bytes).toString('latin1').replace(pattern, text), 'latin1');

  test.each([
    ['empty', () => new Uint8Array(), 'backupEmpty'],
    ['foreign', () => Buffer.from('%PDF-1.7'), 'backupForeign'],
    ['truncated', (bytes) => bytes.slice(0, -1), 'backupTruncated'],
    ['newer', (bytes) => replaceText(bytes, '"format":1', '"format":2'), 'backupTooNew'],
    [
      'set to a huge round count',
      (bytes) => replaceText(bytes, '600000', '2000000000'),
      'backupDamaged',
    ],
    [
      'altered in its header',
      (bytes) => replaceText(bytes, '"exportedAt":"2', '"exportedAt":"1'),
      'backupUndecryptable',
    ],
    ['altered in its body', (bytes) => bytes.with(-20, bytes.at(-20) ^ 1), 'backupUndecryptable'],
  ])('that is %s is refused with its cause', async (_name, damageFile, code) => {
    await expect(restoreBackup(target, damageFile(await buildBackup()))).rejects.toThrow(code);
    expect(await target.readAllNotes()).toEqual([]);
  });

  test('over 100 MB is refused without being read', async () => {
    const readBytes = jest.fn();
    target.device.documents = { pickDocument: async () => ({ byteCount: 100_000_001, readBytes }) };
    await expect(target.services.backup.pickBackup()).rejects.toThrow('backupTooLarge');
    expect(readBytes).not.toHaveBeenCalled();
  });
});
