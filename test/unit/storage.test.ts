import { readdirSync, readFileSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from '@jest/globals';

import { writeAttributes } from '../../src/db/noteWrites';
import { DATABASE_KEY_NAME } from '../../src/device/encryptedDatabase';
import { launchPhone, TestPhone } from '../support/testPhone';

async function createStoppedPhone() {
  const phone = await launchPhone();
  await phone.addNote({ title: 'Diary', body: 'walrus secret' });
  await phone.stopApp();
  return phone;
}

describe('encryption', () => {
  test('no note text is readable in the database or its log', async () => {
    const phone = await launchPhone();
    await phone.addNote({ title: 'walrus title', list: 'walrus item' });

    const fileNames = readdirSync(phone.directory);
    expect(fileNames).toContain('tickfold.db-wal');
    for (const fileName of fileNames) {
      expect(readFileSync(path.join(phone.directory, fileName), 'latin1')).not.toMatch(
        /walrus|SQLite format/,
      );
    }
  });

  test('a build without SQLCipher refuses to run', async () => {
    const phone = new TestPhone();
    phone.simulator.disk.store.setState({ hasSqlCipher: false });
    await expect(phone.launchApp()).rejects.toMatchObject({ code: 'encryptionUnavailable' });
  });

  test.each([
    ['missing', null, 'databaseKeyMissing'],
    ['wrong', 'ab'.repeat(32), 'databaseUnreadable'],
  ])('a %s key destroys nothing', async (_name, badKey, code) => {
    const phone = await createStoppedPhone();
    const { store } = phone.simulator.secrets;
    const originalSecrets = store.getState();
    const originalBytes = readFileSync(phone.databasePath);

    store.setState({ [DATABASE_KEY_NAME]: badKey });
    await expect(phone.launchApp()).rejects.toMatchObject({ code });
    expect(readFileSync(phone.databasePath).equals(originalBytes)).toBe(true);

    store.setState(originalSecrets);
    await phone.launchApp();
    expect(await phone.listTitles()).toEqual(['Diary']);
  });
});

describe('recovery', () => {
  test.each([0, 0.01, 0.5, 0.95])(
    'a file truncated to %d of its size is refused and kept',
    async (fraction) => {
      const phone = await createStoppedPhone();
      const byteCount = Math.floor(statSync(phone.databasePath).size * fraction);
      truncateSync(phone.databasePath, byteCount);

      await expect(phone.launchApp()).rejects.toMatchObject({ code: 'databaseUnreadable' });
      expect(statSync(phone.databasePath).size).toBe(byteCount);
    },
  );

  test('starting over keeps the old file and its key', async () => {
    const phone = await createStoppedPhone();
    const oldKey = await phone.device.secrets.getSecret(DATABASE_KEY_NAME);

    await phone.device.databaseFile.setAside();
    await phone.launchApp();

    expect(await phone.listTitles()).toEqual([]);
    expect(readdirSync(phone.directory)).toContainEqual(expect.stringContaining('unreadable'));
    expect(Object.values(phone.simulator.secrets.store.getState())).toContain(oldKey);
  });

  test('a database from a newer app is refused, untouched', async () => {
    const phone = await launchPhone();
    await phone.queryRows('PRAGMA user_version = 999');
    await phone.stopApp();
    const originalBytes = readFileSync(phone.databasePath);

    await expect(phone.launchApp()).rejects.toMatchObject({ code: 'databaseTooNew' });
    expect(readFileSync(phone.databasePath).equals(originalBytes)).toBe(true);
  });
});

describe('transactions', () => {
  test('a commit announces the ids that it changed', async () => {
    const phone = await launchPhone();
    const announcedIds = [];
    phone.services.database.subscribe((change) => announcedIds.push(...change.noteIds));

    const noteId = await phone.addNote({ body: 'hello' });
    expect(announcedIds).toEqual([noteId]);
  });

  test('a failed write rolls back without disturbing an overlapping one', async () => {
    const phone = await launchPhone();
    const noteId = await phone.addNote({ body: 'hello' });

    await Promise.allSettled([
      phone.services.database.write(async (transaction) => {
        await writeAttributes(transaction, [noteId], { pinned: true });
        throw new Error('injected failure');
      }),
      phone.services.notes.setAttributes([noteId], { colorId: 3 }),
    ]);
    expect(await phone.readNote(noteId)).toMatchObject({ pinned: false, colorId: 3 });
  });

  test('updatedAt advances even when the clock goes back', async () => {
    const phone = await launchPhone();
    const noteId = await phone.addNote({ body: 'hello' });
    const { updatedAt } = await phone.readNote(noteId);

    phone.clockOffsetMs = -3_600_000;
    await phone.services.notes.setAttributes([noteId], { pinned: true });
    expect((await phone.readNote(noteId)).updatedAt).toBe(updatedAt + 1);
  });
});
