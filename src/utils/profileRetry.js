import { AppError } from '../../domain/errors.js';

const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 1000;

/**
 * Repeats `sendRequest` while it fails with `not-found`. The session stores a new account's profile
 * in the background, so the first request after sign-up can reach the server before it.
 */
export async function retryWhileProfileMissing(sendRequest) {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'not-found') throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
  throw new AppError('unavailable', `profile is missing after ${MAX_ATTEMPT_COUNT} attempts`);
}
