import { FieldValue } from 'firebase-admin/firestore';

/**
 * Reserves `count` consecutive item numbers, at least one, and returns the first. Concurrent callers
 * do not conflict. If the caller's own commit then fails, its numbers stay unused.
 */
export async function reserveItemNumbers(projectRef, count) {
  const counterRef = projectRef.collection('counters').doc('backlogItems');
  const { writeTime } = await counterRef.set(
    { lastNumber: FieldValue.increment(count) },
    { merge: true },
  );
  // A read at `writeTime` gives the result of this increment, whatever was added since.
  const counter = await projectRef.firestore.runTransaction(
    (transaction) => transaction.get(counterRef),
    { readOnly: true, readTime: writeTime },
  );
  return counter.get('lastNumber') - count + 1;
}
