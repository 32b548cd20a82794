import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { buildEmulatorConfig, type EmulatorSet, PROJECT_ID } from '../cloud/emulatorConfig';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Keeps Google's libraries and the CLI from contacting anything outside this machine. */
const OFFLINE_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: '127.0.0.1:1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export interface Emulators {
  /** Rejects with the end of the CLI's output if the emulators exit first. */
  whenReady: Promise<void>;
  stopEmulators: () => Promise<void>;
}

/** The CLI refuses files outside its project directory, so each set gets a directory of its own. */
function prepareProjectDirectory(emulatorSet: EmulatorSet): string {
  const directory = path.join(ROOT_DIRECTORY, '.cache', `emulators-${emulatorSet}`);
  for (const name of ['configstore', 'functions', 'tmp'])
    mkdirSync(path.join(directory, name), { recursive: true });

  writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(emulatorSet)),
  );
  // A recent fetch time stops the CLI from downloading its message of the day.
  writeFileSync(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'dev/functions/package.json'),
    path.join(directory, 'functions/package.json'),
  );
  buildSync({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    outfile: path.join(directory, 'functions/dist/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  return directory;
}

export function startEmulators(emulatorSet: EmulatorSet): Emulators {
  const directory = prepareProjectDirectory(emulatorSet);
  const dataArguments = emulatorSet === 'dev' ? ['--import', 'data', '--export-on-exit'] : [];

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...dataArguments,
    ],
    {
      cwd: directory,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        XDG_CONFIG_HOME: directory,
        TMPDIR: path.join(directory, 'tmp'),
      },
      // Its own process group, so that Ctrl-C reaches it once. A second signal would skip the export.
      detached: true,
    },
  );
  const exited = once(child, 'exit');

  const whenReady = new Promise<void>((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output = (output + chunk).slice(-5_000);
        if (output.includes('All emulators ready')) resolve();
      });
    }
    exited.then(() => reject(new Error(`The Firebase emulators stopped:\n${output}`)), reject);
  });

  return {
    whenReady,
    async stopEmulators() {
      child.kill('SIGINT');
      await exited;
    },
  };
}
