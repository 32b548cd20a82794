import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { millisecondsInDay } from 'date-fns/constants';

import {
  ACCOUNT_PASSWORD,
  BACKUP_PASSWORD,
  createEmail,
  getUid,
  launchCloudPhone,
  syncPhones,
} from './cloudPhones';
import { insertSampleNotes } from '../../dev/sample/sampleNotes';
import { parseBackupFile } from '../../src/services/backup/backupFile';
import { editBody } from '../../src/services/editor/commands';
import { waitUntil } from '../support/waitUntil';

let first;
let second;

const getCloudStore = () => first.cloud.openStore(getUid(first));
const getSyncStatus = (phone) => phone.services.sync.store.getState();

async function readBodies(phone) {
  return (await phone.readAllNotes()).map((note) => note.content.body).sort();
}

beforeEach(async () => {
  const email = createEmail();
  [first, second] = [await launchCloudPhone(), await launchCloudPhone()];
  await first.services.accounts.signUp(email, ACCOUNT_PASSWORD);
  await second.services.accounts.signIn(email, ACCOUNT_PASSWORD);
  for (const phone of [first, second]) await phone.services.syncSetup.connectSync(BACKUP_PASSWORD);
});

test('600 notes cross in batches and pages, and one edit then costs one write', async () => {
  await insertSampleNotes(first.services, 600, 1);
  await syncPhones(first, second);
  expect(await second.readPortableNotes()).toEqual(await first.readPortableNotes());

  const cloudStore = getCloudStore();
  const writeDocuments = jest.spyOn(cloudStore, 'writeDocuments');
  first.cloud.openStore = () => cloudStore;
  const [{ id }] = await first.readAllNotes();
  await first.services.notes.setAttributes([id], { colorId: 3 });
  await syncPhones(first);
  expect(writeDocuments.mock.calls).toMatchObject([[[{ id }]]]);
});

test('a label made on both phones is one label', async () => {
  for (const [phone, name] of [
    [first, 'Work'],
    [second, 'work'],
  ]) {
    await phone.addNote({
      body: name,
      labelIds: [(await phone.services.labels.addLabel(name)).id],
    });
  }
  await syncPhones(first, second, first);
  expect(
    await first.queryRows('SELECT name FROM labels JOIN note_labels ON label_id = id'),
  ).toEqual([{ name: 'Work' }, { name: 'Work' }]);
});

test('a note too large for a document is held, and the others sync', async () => {
  await first.addNote({ list: `${'x'.repeat(1_000)}\n`.repeat(900) });
  await first.addNote({ body: 'small' });
  await syncPhones(first, second);
  expect(await readBodies(second)).toEqual(['small']);
  expect(getSyncStatus(first).heldCount).toBe(1);
});

describe('with one note on both phones', () => {
  let noteId;
  const replaceBody = (phone, body) =>
    phone.visitNote(noteId, (session) => editBody(session, body));

  beforeEach(async () => {
    noteId = await first.addNote({ title: 'Plan', body: 'start' });
    await syncPhones(first, second);
  });

  test('edits on both, one with its editor open, give both texts and one conflicted copy', async () => {
    const session = await second.services.editors.openSession(noteId);
    editBody(session, 'start!');
    await replaceBody(first, 'from first');
    await syncPhones(first, second, first, second);

    expect(await readBodies(first)).toEqual(['from first', 'start!']);
    expect((await second.listTitles()).sort()).toEqual(['Plan', 'Plan (conflicted copy)']);
  });

  test('a key typed between the flush and the merge is kept too', async () => {
    const session = await second.services.editors.openSession(noteId);
    await replaceBody(first, 'from first');
    const unsubscribe = second.services.database.subscribe(
      ({ noteIds }) => noteIds.has(noteId) && editBody(session, 'start!'),
    );
    await syncPhones(first, second);
    unsubscribe();

    await session.autosaver.flushChanges();
    expect(await readBodies(second)).toEqual(['from first', 'start!']);
  });

  test('an open editor shows a pulled edit', async () => {
    const session = await second.services.editors.openSession(noteId);
    await replaceBody(first, 'from first');
    await syncPhones(first, second);
    await waitUntil(() => expect(session.draft.content.body).toBe('from first'));
  });

  test('an edit reaches a phone whose clock is an hour fast, with no copies', async () => {
    first.clockOffsetMs = 3_600_000;
    await replaceBody(first, 'from the future');
    await syncPhones(first, second);
    await replaceBody(second, 'later edit');
    for (let count = 0; count < 5; count++) await syncPhones(second, first);
    expect(await readBodies(first)).toEqual(['later edit']);
  });

  test('a conflict with a lock leaves both sides locked, and uploads neither until encrypted', async () => {
    await first.services.lock.setPin('246810');
    await first.lockNote(noteId);
    await replaceBody(second, 'plain edit');
    await syncPhones(first, second, first);
    expect(await second.readAllNotes()).toMatchObject([{ locked: true }, { locked: true }]);
    expect(JSON.stringify(await first.readAllNotes())).not.toContain('plain edit');

    await second.services.lock.addOtherPin('246810', (await first.readNote(noteId)).content);
    await syncPhones(second, first);
    expect(await first.readText(noteId)).toBe('plain edit');
  });

  test('an unreadable document is held and never overwritten', async () => {
    const document = { id: noteId, type: 'text', syncVersion: 2, payload: '2.newer.format' };
    await getCloudStore().writeDocuments([document]);
    await replaceBody(second, 'local edit');
    await syncPhones(second);

    expect(await getCloudStore().readDocument(noteId)).toEqual(document);
    expect(getSyncStatus(second).heldCount).toBe(1);
  });

  test('expired trash that another phone restored is not purged', async () => {
    await first.services.notes.trashNotes([noteId]);
    await syncPhones(first, second);
    await first.services.notes.setAttributes([noteId], { deletedAt: null });
    await syncPhones(first);

    second.clockOffsetMs = 31 * millisecondsInDay;
    second.services.startBackgroundWork();
    await syncPhones(second);
    expect(await second.listTitles()).toEqual(['Plan']);
  });

  test('an old backup does not beat newer text in the cloud', async () => {
    const file = parseBackupFile(await first.services.backup.buildBackup(BACKUP_PASSWORD));
    await replaceBody(first, 'newer');
    await second.queryRows('DELETE FROM notes');
    await second.services.backup.restoreBackup(file, BACKUP_PASSWORD, jest.fn());
    await syncPhones(first, second, first);
    expect(await readBodies(first)).toEqual(['newer']);
  });

  test('after the backup password changes, only the new one connects', async () => {
    await first.services.syncSetup.setBackupPassword('another password');
    await expect(second.services.syncSetup.connectSync(BACKUP_PASSWORD)).rejects.toThrow(
      'backupPasswordWrong',
    );
    await second.services.syncSetup.connectSync('another password');
  });

  test('after the cloud copy is erased, another phone asks for the password and uploads again', async () => {
    await first.services.syncSetup.eraseCloudCopy();
    await second.services.sync.syncNow();
    expect(getSyncStatus(second).error).toMatchObject({ code: 'syncKeyChanged' });

    await second.services.syncSetup.connectSync('another password');
    await syncPhones(second);
    expect(await getCloudStore().readDocument(noteId)).toMatchObject({ syncVersion: 1 });
  });

  test('signing in to another account uploads nothing until sync is connected again', async () => {
    await first.services.accounts.signOut();
    await first.services.accounts.signUp(createEmail(), ACCOUNT_PASSWORD);
    await syncPhones(first);
    expect(await getCloudStore().readDocument(noteId)).toBeNull();

    await first.services.syncSetup.connectSync(BACKUP_PASSWORD);
    await syncPhones(first);
    expect(await getCloudStore().readDocument(noteId)).not.toBeNull();
  });
});
