import { SERVER_TIME } from './database.js';

/** A plain write would wait out a lost connection, then mark events that the user never saw. */
export function markInboxSeen({ database }, userId) {
  return database.runInTransaction(({ updateDocument }) =>
    updateDocument(`users/${userId}`, { lastSeenAt: SERVER_TIME }),
  );
}
