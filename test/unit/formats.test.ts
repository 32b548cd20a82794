import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, jest, test } from '@jest/globals';

import { DATABASE_KEY_NAME } from '../../src/device/encryptedDatabase';
import { parseBackupFile } from '../../src/services/backup/backupFile';
import { MemoryCloud } from '../support/memoryCloud';
import { launchPhone, TestPhone } from '../support/testPhone';

// These files stand for what users stored with format version 1. Never regenerate them.
const getFixturePath = (fileName) => path.join(__dirname, '../fixtures/v1', fileName);
const readFixture = (fileName) => JSON.parse(readFileSync(getFixturePath(fileName), 'utf8'));

const { databaseKey, password, pin, notes } = readFixture('expected.json');

async function expectFixtureNotes(phone) {
  expect(await phone.readPortableNotes()).toMatchObject(notes);

  const { lock, settings } = phone.services;
  if (settings.getState().pin) await lock.unlockWithPin(pin);
  else await lock.addOtherPin(pin, (await phone.readNote('locked')).content);
  expect(await phone.readText('locked')).toBe('a locked body');
}

test('a version 1 database opens whole', async () => {
  const phone = new TestPhone();
  copyFileSync(getFixturePath('tickfold.db'), phone.databasePath);
  await phone.device.secrets.setSecret(DATABASE_KEY_NAME, databaseKey);
  await expectFixtureNotes(await phone.launchApp());
});

test('a version 1 backup restores whole', async () => {
  const phone = await launchPhone();
  const file = parseBackupFile(readFileSync(getFixturePath('backup.tickfold')));
  await phone.services.backup.restoreBackup(file, password, jest.fn());
  await expectFixtureNotes(phone);
});

test('version 1 cloud payloads are pulled whole', async () => {
  const { keyDocument, documents } = readFixture('cloud.json');
  const cloud = Object.assign(new MemoryCloud(), { keyDocument });
  for (const document of documents) cloud.documents.set(document.id, document);

  const phone = await launchPhone({ loadCloud: async () => cloud.connectPhone() });
  await phone.services.syncSetup.connectSync(password);
  await phone.services.sync.syncNow();
  await expectFixtureNotes(phone);
});
