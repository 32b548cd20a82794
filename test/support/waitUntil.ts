import { setTimeout as sleep } from 'node:timers/promises';

/** Retries an assertion until it passes, and rethrows its last failure after the timeout. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 10_000) {
  for (let elapsedMs = 0; ; elapsedMs += 10) {
    try {
      return await assertion();
    } catch (error) {
      if (elapsedMs >= timeoutMs) throw error;
      await sleep(10);
    }
  }
}
