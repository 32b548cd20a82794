import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createFirebaseCloud } from './firebaseCloud';
import { phonePersistence } from './phoneAuth';
import type { Cloud } from '../ports/cloud';

export function createReleaseCloud(options: FirebaseOptions): Cloud {
  const app = initializeApp(options);
  return createFirebaseCloud(app, initializeAuth(app, { persistence: phonePersistence }));
}
