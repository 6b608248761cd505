import { FieldValue } from 'firebase-admin/firestore';
import { writeRecord } from '../common/documents.js';

const CONTENTION_WINDOW_MS = 200;

export function getItemCounterRef(projectRef) {
  return projectRef.collection('counters').doc('backlogItems');
}

/** Commits the increment by itself, which cannot conflict, and returns its result. */
async function incrementCounter(counterRef, count) {
  const { writeTime } = await counterRef.update({ lastNumber: FieldValue.increment(count) });
  const counter = await counterRef.firestore.runTransaction(
    (transaction) => transaction.get(counterRef),
    { readOnly: true, readTime: writeTime },
  );
  return counter.get('lastNumber');
}

/**
 * Reserves `count` consecutive item numbers, at least one, and returns the first. They are part of
 * `batch`, unless the snapshot `counter` shows a recent write: concurrent callers would then fail
 * each other's precondition, so they commit their numbers first, and leave a gap if `batch` fails.
 */
export async function reserveItemNumbers(batch, counter, count) {
  const { exists, readTime, updateTime } = counter;
  if (exists && readTime.toMillis() - updateTime.toMillis() < CONTENTION_WINDOW_MS) {
    return (await incrementCounter(counter.ref, count)) - count + 1;
  }
  const lastNumber = counter.get('lastNumber') ?? 0;
  writeRecord(batch, counter, { lastNumber: lastNumber + count });
  return lastNumber + 1;
}
