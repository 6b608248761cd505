import { calculateEntryTime } from '../../../domain/inbox.js';

/** Returns the `createdAt` of each user's entry for `event`. An existing entry keeps its time. */
export async function readEntryTimes(transaction, database, { event, userIds }) {
  const userRefs = userIds.map((userId) => database.collection('users').doc(userId));
  const profiles = await transaction.getAll(...userRefs, { fieldMask: ['lastSeenAt'] });
  // Outside the transaction, where concurrent copies of one event would deadlock on its entries.
  const entries = await database.getAll(
    ...userRefs.map((userRef) => userRef.collection('inbox').doc(event.id)),
  );

  return entries.map((entry, index) => {
    if (entry.exists) return entry.get('createdAt');
    const lastSeenAt = profiles[index].get('lastSeenAt')?.toMillis() ?? 0;
    return new Date(calculateEntryTime(event.createdAt.toMillis(), lastSeenAt));
  });
}
