import { deviceFileStore } from './dev/deviceFileStore';
import type { Cloud } from './src/ports/cloud';
import { registerPhoneApp } from './src/registerPhoneApp';

const firebaseOptions = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

async function loadCloud(): Promise<Cloud> {
  const { createReleaseCloud } = await import('./src/api/releaseCloud');
  return createReleaseCloud(firebaseOptions);
}

const hasFirebaseProject = Boolean(firebaseOptions.apiKey && firebaseOptions.projectId);

registerPhoneApp({ files: deviceFileStore, loadCloud: hasFirebaseProject ? loadCloud : null });
