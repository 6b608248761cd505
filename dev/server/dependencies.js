import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulatorConfig.js';
import { createDevAccountDependencies } from './accountDependencies.js';
import { createDevBuildDependencies } from './buildDependencies.js';
import { createDevPushDependencies } from './pushDependencies.js';

/** Points the Admin SDK of this process at the emulators. */
export function setEmulatorEnvironment() {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}

/** Returns the functions' dependencies: the emulators, and a stand-in for each external service. */
export function createDevDependencies() {
  setEmulatorEnvironment();
  const app =
    getApps().find(({ options }) => options.projectId === EMULATOR_PROJECT_ID) ??
    initializeApp({ projectId: EMULATOR_PROJECT_ID });
  const database = getFirestore(app);
  return {
    database,
    auth: getAuth(app),
    clock: { getCurrentTime: () => new Date() },
    ...createDevAccountDependencies(),
    ...createDevBuildDependencies(),
    ...createDevPushDependencies(database),
  };
}
