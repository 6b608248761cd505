import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseServices, initializeFirebase } from '../src/services/firebase.js';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  EMULATOR_REGION,
  getFunctionsUrl,
  LOOPBACK_HOST,
} from './emulatorConfig.js';

/** Returns the app's real Firebase services, connected to the emulators on `host`. */
export function connectToEmulators({ host = LOOPBACK_HOST, ...firebaseOptions }) {
  const firebase = initializeFirebase({
    apiKey: 'demo-api-key',
    projectId: EMULATOR_PROJECT_ID,
    region: EMULATOR_REGION,
    ...firebaseOptions,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);
  return {
    firebaseApp: firebase.app,
    services: { ...createFirebaseServices(firebase), functionsUrl: getFunctionsUrl(host) },
  };
}
