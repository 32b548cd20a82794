import { browserLocalPersistence } from 'firebase/auth';

import type { Cloud } from '../../src/ports/cloud';
import { createEmulatorCloud } from '../cloud/emulatorCloud';

export function createBrowserCloud(): Cloud {
  const emulatorSet =
    new URLSearchParams(location.search).get('emulators') === 'test' ? 'test' : 'dev';
  return createEmulatorCloud(emulatorSet, browserLocalPersistence);
}
