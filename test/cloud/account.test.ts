import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { doc, getDoc, setDoc } from 'firebase/firestore';

import {
  ACCOUNT_PASSWORD,
  BACKUP_PASSWORD,
  createEmail,
  getUid,
  launchCloudPhone,
  openTestEnvironment,
  syncPhones,
} from './cloudPhones';
import { DATA_KEY_NAME } from '../../src/services/cloud/syncService';

let environment;
let phone;
let email;

async function readAsServer(path) {
  let data;
  await environment.withSecurityRulesDisabled(async (context) => {
    data = (await getDoc(doc(context.firestore(), path))).data();
  });
  return data;
}

beforeAll(async () => void (environment = await openTestEnvironment()));
afterAll(() => environment.cleanup());

beforeEach(async () => {
  email = createEmail();
  phone = await launchCloudPhone();
  await phone.services.accounts.signUp(email, ACCOUNT_PASSWORD);
});

test.each([
  ['credentialsWrong', (accounts) => accounts.signIn(email, 'wrong password')],
  ['emailTaken', (accounts) => accounts.signUp(` ${email.toUpperCase()} `, ACCOUNT_PASSWORD)],
  ['emailInvalid', (accounts) => accounts.signUp('not an address', ACCOUNT_PASSWORD)],
  ['passwordWeak', (accounts) => accounts.signUp(createEmail(), '123')],
])('an account failure reports %s', (code, action) =>
  expect(action(phone.services.accounts)).rejects.toMatchObject({ code }),
);

describe('with a synced note', () => {
  let notePath;

  beforeEach(async () => {
    notePath = `users/${getUid(phone)}/notes/${await phone.addNote({ title: 'walrus' })}`;
    await phone.services.syncSetup.connectSync(BACKUP_PASSWORD);
    await syncPhones(phone);
  });

  test('the server sees five fields and no text', async () => {
    const document = await readAsServer(notePath);
    expect(Object.keys(document).sort()).toEqual([
      'id',
      'payload',
      'syncVersion',
      'type',
      'updatedAt',
    ]);
    expect(atob(document.payload.split('.')[2])).not.toContain('walrus');
  });

  test('signing out keeps the notes and drops the data key', async () => {
    await phone.services.accounts.signOut();
    expect(await phone.listTitles()).toEqual(['walrus']);
    expect(await phone.device.secrets.getSecret(DATA_KEY_NAME)).toBeNull();
  });

  test('deleting the account erases the cloud copy', async () => {
    await phone.services.accounts.deleteAccount(ACCOUNT_PASSWORD);
    expect(await readAsServer(notePath)).toBeUndefined();
    await expect(phone.services.accounts.signIn(email, ACCOUNT_PASSWORD)).rejects.toThrow(
      'credentialsWrong',
    );
  });

  test('a wrong password deletes nothing', async () => {
    await expect(phone.services.accounts.deleteAccount('wrong password')).rejects.toThrow(
      'credentialsWrong',
    );
    expect(await readAsServer(notePath)).toBeDefined();
  });
});

describe('aiSuggest', () => {
  const requestSuggestion = (fields = {}) =>
    phone.cloud.requestSuggestion({ action: 'shorten', text: 'One. Two.', ...fields });

  const seedUsage = (usage) =>
    environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), `aiUsage/${getUid(phone)}`), usage),
    );

  test('refuses a caller who is signed out', async () => {
    await phone.services.accounts.signOut();
    await expect(requestSuggestion()).rejects.toThrow('signInRequired');
  });

  test.each([
    ['8,001 characters', { text: 'x'.repeat(8_001) }],
    ['blank text', { text: ' ' }],
    ['an unknown action', { action: 'sing' }],
    ['a long prompt', { action: 'custom', prompt: 'x'.repeat(501) }],
  ])('refuses %s', async (_name, fields) => {
    await expect(requestSuggestion(fields)).rejects.toMatchObject({
      cause: { code: 'functions/invalid-argument' },
    });
  });

  test('allows exactly 50 requests a day, even when they race', async () => {
    await seedUsage({ day: new Date().toISOString().slice(0, 10), count: 47 });
    const results = await Promise.all(
      Array.from({ length: 6 }, () => requestSuggestion().catch((error) => error.code)),
    );
    expect(results.sort()).toEqual([...Array(3).fill('One.'), ...Array(3).fill('aiLimitReached')]);
  });

  test('starts a new allowance on a new day', async () => {
    await seedUsage({ day: '2020-01-01', count: 50 });
    expect(await requestSuggestion()).toBe('One.');
  });
});
