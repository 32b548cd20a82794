import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, expect, test } from '@jest/globals';

import { runTool } from './runTool';
import { PROJECT_ID } from '../../dev/cloud/emulatorConfig';
import { TEST_LOGIN } from '../../dev/cloud/testLogin';

let code;
let sources;

beforeAll(() => {
  const outputDirectory = '.cache/release-bundle';
  runTool(
    'expo',
    'export',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  );

  const readOutput = (ending) => {
    const fileName = readdirSync(outputDirectory, { recursive: true }).find((name) =>
      name.endsWith(ending),
    );
    return readFileSync(path.join(outputDirectory, fileName), 'utf8');
  };
  code = readOutput('.js');
  sources = JSON.parse(readOutput('.js.map')).sources;
}, 900_000);

test('the release bundle takes only the file store from dev/, and nothing from test/', () => {
  expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([
    '/dev/deviceFileStore.ts',
  ]);
});

test.each([TEST_LOGIN.email, TEST_LOGIN.password, PROJECT_ID, '127.0.0.1'])(
  'the release bundle does not hold %s',
  (text) => {
    expect(code.includes(text)).toBe(false);
  },
);
