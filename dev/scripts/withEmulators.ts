import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from './emulators';
import { exitWithMessage, findMissingEmulatorTool, requireChromium } from './prerequisites';

/** Checks the prerequisites, then runs a command while the test emulators are up. */
async function runWithEmulators([command = '', ...commandArguments]: string[]): Promise<void> {
  requireChromium();
  const missingTool = findMissingEmulatorTool();
  if (missingTool)
    exitWithMessage(`The emulators cannot start: ${missingTool} was not found on PATH.`);

  const { whenReady, stopEmulators } = startEmulators('test');
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void stopEmulators().then(() => process.exit(1)));
  await whenReady;

  try {
    const [exitCode] = await once(spawn(command, commandArguments, { stdio: 'inherit' }), 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await stopEmulators();
  }
}

void runWithEmulators(process.argv.slice(2));
