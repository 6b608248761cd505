import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineString } from 'firebase-functions/params';
import { createAccountDependencies } from './src/account/dependencies.js';
import { createBuildDependencies } from './src/builds/dependencies.js';
import { createFunctions } from './src/createFunctions.js';
import { createPushDependencies } from './src/push/dependencies.js';

const app = initializeApp();

const dependencies = {
  database: getFirestore(app),
  auth: getAuth(app),
  clock: { getCurrentTime: () => new Date() },
  ...createAccountDependencies(),
  ...createBuildDependencies(),
  ...createPushDependencies(),
};

export const api = createFunctions(dependencies, {
  region: defineString('MILEPOST_REGION', { default: 'us-central1' }),
  minInstances: defineInt('MILEPOST_MIN_INSTANCES', { default: 0 }),
  bindsSecrets: true,
});
