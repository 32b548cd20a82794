import which from 'which';

/** Stop Chromium from contacting Google's services. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findExecutable(...names: string[]): string | undefined {
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const path = configuredPath
    ? findExecutable(configuredPath)
    : findExecutable('chromium', 'chromium-browser', 'google-chrome');
  return path ?? exitWithMessage('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
}

export function findMissingEmulatorTool(): string | null {
  if (!findExecutable('firebase')) return 'the Firebase CLI';
  return findExecutable('java') ? null : 'Java';
}
