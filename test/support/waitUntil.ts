import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `assertion` until it passes. Screen tests use `waitFor` of the testing library. */
export async function waitUntil(assertion, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
