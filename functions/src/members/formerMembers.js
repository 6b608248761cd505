import { deleteDirectoryEntry, getDirectoryRef, writeDirectoryEntry } from './memberDirectory.js';

/** The marker's creation time is the time of the removal. */
export function getFormerMemberRef(projectRef, userId) {
  return projectRef.collection('formerMembers').doc(userId);
}

/** Keeps the name, for the person's past work. */
export function writeFormerMember(transaction, projectRef, { userId, displayName }) {
  transaction.set(getFormerMemberRef(projectRef, userId), { userId });
  writeDirectoryEntry(transaction, projectRef, userId, { displayName });
}

/** Removes the user's name from every project that they had left. */
export async function eraseFormerMember(database, userId) {
  const markers = await database
    .collectionGroup('formerMembers')
    .where('userId', '==', userId)
    .get();
  for (const { ref: markerRef } of markers.docs) {
    const projectRef = markerRef.parent.parent;
    await database.runTransaction(async (transaction) => {
      // The project's own purge can remove the directory first.
      const directory = await transaction.get(getDirectoryRef(projectRef));
      if (directory.exists) deleteDirectoryEntry(transaction, projectRef, userId);
      transaction.delete(markerRef);
    });
  }
}
