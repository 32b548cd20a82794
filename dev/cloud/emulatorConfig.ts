import baseConfig from '../../test/cloud/firebase.json';

/** The `demo-` prefix keeps Firebase's tools from contacting a real project. */
export const PROJECT_ID = 'demo-tickfold';

export type EmulatorSet = 'dev' | 'test';

const PORT_OFFSETS = { dev: 0, test: 10_000 };

/** Each set has its own ports, so that the tests can run while `npm run dev` does. */
export function buildEmulatorConfig(emulatorSet: EmulatorSet): typeof baseConfig {
  return JSON.parse(JSON.stringify(baseConfig), (key, value) =>
    /port$/i.test(key) ? value + PORT_OFFSETS[emulatorSet] : value,
  );
}
