import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, beforeEach, describe, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { openTestEnvironment } from './cloudPhones';

const KEY_DOCUMENT = { keyId: 'key', salt: 'salt', rounds: 600_000, wrappedKey: 'wrapped' };

let environment;
let uid;
let owner;

function writeNote(firestore, id, fields = {}) {
  return setDoc(doc(firestore, `users/${uid}/notes/${id}`), {
    id,
    type: 'text',
    updatedAt: serverTimestamp(),
    syncVersion: 1,
    payload: 'x',
    ...fields,
  });
}

const OPERATIONS = Object.entries({
  get: (firestore) => getDoc(doc(firestore, `users/${uid}/notes/stored`)),
  list: (firestore) => getDocs(collection(firestore, `users/${uid}/notes`)),
  create: (firestore) => writeNote(firestore, 'new'),
  update: (firestore) => writeNote(firestore, 'stored', { syncVersion: 2 }),
  delete: (firestore) => deleteDoc(doc(firestore, `users/${uid}/notes/stored`)),
  'read the key': (firestore) => getDoc(doc(firestore, `users/${uid}/meta/key`)),
  'write the key': (firestore) => setDoc(doc(firestore, `users/${uid}/meta/key`), KEY_DOCUMENT),
  'delete the key': (firestore) => deleteDoc(doc(firestore, `users/${uid}/meta/key`)),
});

beforeAll(async () => void (environment = await openTestEnvironment()));
afterAll(() => environment.cleanup());

beforeEach(async () => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
  await writeNote(owner, 'stored');
});

test.each(OPERATIONS)('the owner can %s', (_name, operation) => assertSucceeds(operation(owner)));

test.each(OPERATIONS)('a stranger cannot %s', (_name, operation) =>
  assertFails(operation(environment.authenticatedContext('stranger').firestore())),
);

test.each(OPERATIONS)('a signed-out client cannot %s', (_name, operation) =>
  assertFails(operation(environment.unauthenticatedContext().firestore())),
);

describe('the owner cannot', () => {
  test.each([
    ['a role', { role: 'admin' }],
    ['a plan', { plan: 'paid' }],
    ['another id', { id: 'other' }],
    ['an unknown type', { type: 'video' }],
    ['a client time', { updatedAt: new Date(0) }],
    ['an oversized payload', { payload: 'x'.repeat(1_000_001) }],
  ])('write a note with %s', (_name, fields) => assertFails(writeNote(owner, 'new', fields)));

  test.each([1, 3])('write version %d over version 1', (syncVersion) =>
    assertFails(writeNote(owner, 'stored', { syncVersion })),
  );

  test.each([{ keyId: 'other' }, { role: 'admin' }])('update the key with %j', async (fields) => {
    const reference = doc(owner, `users/${uid}/meta/key`);
    await setDoc(reference, KEY_DOCUMENT);
    await assertFails(setDoc(reference, { ...KEY_DOCUMENT, ...fields }));
  });

  test.each([
    'users/UID',
    'aiUsage/UID',
    'users/UID/meta/plan',
    'users/UID/notes/stored/extra/1',
    'other/UID',
  ])('read or write %s', async (path) => {
    const reference = doc(owner, path.replace('UID', uid));
    await assertFails(getDoc(reference));
    await assertFails(setDoc(reference, { count: 0 }));
  });
});
