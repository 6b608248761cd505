import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setEmulatorEnvironment } from './dependencies.js';

/** Returns an empty Firebase project in the Firestore emulator, where no trigger runs. */
export function createIsolatedDatabase() {
  setEmulatorEnvironment();
  const firebaseProjectId = `demo-isolated-${randomUUID().slice(0, 8)}`;
  const database = getFirestore(initializeApp({ projectId: firebaseProjectId }, firebaseProjectId));
  return { firebaseProjectId, database };
}
