import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorConfig.js';
import { createDatabaseService } from '../../src/services/database.js';
import { addEmulatorRecovery, createRecoverySettings } from './emulatorRecovery.js';

/** Connects the app's database service to the Firestore emulator without Auth. */
export function connectWithMockToken(firebaseProjectId, mockUserToken) {
  const app = initializeApp({ projectId: firebaseProjectId }, randomUUID());
  const firestore = initializeFirestore(app, createRecoverySettings());
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, { mockUserToken });
  return {
    database: addEmulatorRecovery(createDatabaseService(firestore)),
    closeClient: () => deleteApp(app),
  };
}

/** Passes `operation` a client of the emulator's `owner` user, to whom the rules do not apply. */
export async function runAsEmulatorOwner(operation) {
  const owner = connectWithMockToken(EMULATOR_PROJECT_ID, 'owner');
  try {
    return await operation(owner);
  } finally {
    await owner.closeClient();
  }
}
