import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { AppError } from '../../domain/errors.js';
import { createAuthService } from './auth.js';
import { createDatabaseService } from './database.js';

export function initializeFirebase({
  apiKey,
  projectId,
  region,
  persistence,
  appName,
  firestoreSettings = {},
}) {
  const app = initializeApp({ apiKey, projectId }, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, region),
  };
}

export function createFirebaseServices({ auth, firestore, functions }) {
  /** Rejects with an AppError that carries the server's code and details. */
  async function callFunction(name, input, { timeoutMs } = {}) {
    try {
      // functions/index.js exports the functions as the group `api`.
      const response = await httpsCallable(functions, `api-${name}`, { timeout: timeoutMs })(input);
      return response.data;
    } catch (error) {
      throw new AppError(
        error.details?.code ?? error.code?.replace('functions/', ''),
        error.message,
        error.details,
      );
    }
  }

  return {
    auth: createAuthService(auth),
    database: createDatabaseService(firestore),
    callFunction,
  };
}
