import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { inMemoryPersistence } from 'firebase/auth';

import { type Emulators, startEmulators } from './emulators';
import { findMissingEmulatorTool } from './prerequisites';
import { hasErrorCode } from '../../src/model/errors';
import { createEmulatorCloud } from '../cloud/emulatorCloud';
import { TEST_LOGIN } from '../cloud/testLogin';

async function createTestLogin({ whenReady }: Emulators): Promise<void> {
  await whenReady;

  const { email, password } = TEST_LOGIN;
  await createEmulatorCloud('dev', inMemoryPersistence)
    .accounts.signUp(email, password)
    .catch((error: unknown) => {
      if (!hasErrorCode(error, 'emailTaken')) throw error;
    });
  console.log(`Sync and AI are ready. Test login: ${email} / ${password}`);
}

/** Runs `expo start` with the given arguments, beside the Firebase emulators. */
async function runDevServers(expoArguments: string[]): Promise<void> {
  const missingTool = findMissingEmulatorTool();
  if (missingTool) console.log(`Sync and AI are off: ${missingTool} was not found on PATH.`);

  const emulators = missingTool ? null : startEmulators('dev');
  if (emulators)
    createTestLogin(emulators).catch((error: unknown) =>
      console.error(`Sync and AI are off. ${error}`),
    );

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
    { stdio: 'inherit' },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  const [exitCode] = await once(expo, 'exit');
  await emulators?.stopEmulators();
  process.exit(exitCode ?? 0);
}

void runDevServers(process.argv.slice(2));
