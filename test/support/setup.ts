import { afterEach, beforeEach, jest } from '@jest/globals';
import fc from 'fast-check';

import { disposePhones } from './testPhone';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) });

beforeEach(() => setTimeZone('UTC'));

afterEach(async () => {
  jest.useRealTimers();
  await disposePhones();
});
