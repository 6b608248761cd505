import { setTimeout as delay } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/**
 * Resolves with the first result of `fetchResult` that satisfies `isExpected`. Tests poll, because an
 * emulator listener can miss a write that commits while the listener is being added.
 */
export async function pollUntil(fetchResult, isExpected, { path, timeoutMs = WAIT_TIMEOUT_MS }) {
  const deadline = Date.now() + timeoutMs;
  let result;
  do {
    result = await fetchResult();
    if (isExpected(result)) return result;
    await delay(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Timed out on ${path}; last result: ${JSON.stringify(result)}`);
}
