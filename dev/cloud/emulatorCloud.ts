import { getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { buildEmulatorConfig, type EmulatorSet, PROJECT_ID } from './emulatorConfig';
import { createFirebaseCloud } from '../../src/api/firebaseCloud';
import type { Cloud } from '../../src/ports/cloud';

const HOST = '127.0.0.1';

export function createEmulatorCloud(emulatorSet: EmulatorSet, persistence: Persistence): Cloud {
  const { emulators } = buildEmulatorConfig(emulatorSet);
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'demo-key' },
    `${emulatorSet}-${getApps().length}`,
  );
  const auth = initializeAuth(app, { persistence });

  connectAuthEmulator(auth, `http://${HOST}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), HOST, emulators.firestore.port);
  connectFunctionsEmulator(getFunctions(app), HOST, emulators.functions.port);
  return createFirebaseCloud(app, auth);
}
