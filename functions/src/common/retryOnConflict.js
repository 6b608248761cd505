import { setTimeout as delay } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors.js';

const MAX_ATTEMPTS = 20;
const BASE_DELAY_MS = 10;
const MAX_DELAY_MS = 400;
const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Repeats a read-then-commit `operation`, with jitter, while a write precondition fails. */
export async function retryOnConflict(operation) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) throw error;
      if (attempt === MAX_ATTEMPTS) {
        throw new AppError(
          'unavailable',
          `commit failed after ${attempt} attempts: ${error.message}`,
        );
      }
      await delay(Math.random() * Math.min(BASE_DELAY_MS * 2 ** attempt, MAX_DELAY_MS));
    }
  }
}
