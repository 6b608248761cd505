import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorConfig.js';
import { createDatabaseService } from '../../src/services/database.js';
import { addEmulatorRecovery } from './emulatorRecovery.js';

/** Passes `operation` a client of the emulator's `owner` user, to whom the rules do not apply. */
export async function runAsEmulatorOwner(operation) {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
    mockUserToken: 'owner',
  });
  try {
    return await operation({ database: addEmulatorRecovery(createDatabaseService(firestore)) });
  } finally {
    await deleteApp(app);
  }
}
