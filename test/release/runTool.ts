import { execFileSync } from 'node:child_process';

/** Runs a tool from node_modules as a release build would, and returns its output. */
export function runTool(name, ...toolArguments) {
  const { JEST_WORKER_ID, ...environment } = { ...process.env };
  return execFileSync(`node_modules/.bin/${name}`, toolArguments, {
    encoding: 'utf8',
    env: { ...environment, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
