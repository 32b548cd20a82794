import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { expect } from '@jest/globals';
import { setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorCloud } from '../../dev/cloud/emulatorCloud';
import { buildEmulatorConfig, PROJECT_ID } from '../../dev/cloud/emulatorConfig';
import { launchPhone } from '../support/testPhone';

export const ACCOUNT_PASSWORD = 'account password';
export const BACKUP_PASSWORD = 'backup password';

// The SDK logs each refusal, and many tests cause one on purpose.
setLogLevel('silent');

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function launchCloudPhone() {
  const cloud = createEmulatorCloud('test', inMemoryPersistence);
  return Object.assign(await launchPhone({ loadCloud: async () => cloud }), { cloud });
}

export function getUid(phone) {
  return phone.services.connection.store.getState().account.uid;
}

/** Syncs the phones in the given order, and fails the test if a sync does. */
export async function syncPhones(...phones) {
  for (const { services } of phones) {
    await services.sync.syncNow();
    expect(services.sync.store.getState().error).toBeNull();
  }
}

export function openTestEnvironment() {
  const { port } = buildEmulatorConfig('test').emulators.firestore;
  return initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: '127.0.0.1', port },
  });
}
