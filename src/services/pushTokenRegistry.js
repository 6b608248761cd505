import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { SERVER_TIME } from './database.js';
import { createVersionedStorage } from './versionedStorage.js';

// Outside the user's rows, because a sign-out removes those before an offline device can unregister.
const REGISTRATION_KEY = 'milepost/pushRegistration';

/** Keeps the server's copy of this device's push token. Operations run in call order. */
export function createPushTokenRegistry({ database, callFunction, storage }) {
  const versionedStorage = createVersionedStorage(storage);
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function writeToken(userId, fields) {
    const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, fields.token);
    try {
      await database.runInTransaction(({ setDocument }) =>
        setDocument(`pushTokens/${tokenHash}`, { ...fields, userId, updatedAt: SERVER_TIME }),
      );
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      // The token still belongs to an earlier user of this device.
      await callFunction('claimPushToken', fields);
    }
  }

  async function releaseToken() {
    const registration = await versionedStorage.readRow(REGISTRATION_KEY);
    if (!registration) return;
    await callFunction('releasePushToken', registration);
    await versionedStorage.removeRow(REGISTRATION_KEY);
  }

  async function saveToken(userId, fields) {
    const registration = await versionedStorage.readRow(REGISTRATION_KEY);
    if (registration?.userId !== userId || registration.token !== fields.token) {
      await releaseToken();
      await versionedStorage.writeRow(REGISTRATION_KEY, { userId, token: fields.token });
    }
    await writeToken(userId, fields);
  }

  return {
    /** `fields` are `{ token, platform, apnsEnvironment }`. */
    saveToken: (userId, fields) => enqueueOperation(() => saveToken(userId, fields)),
    /** Works without a sign-in. After a failure, the next call tries again. */
    releaseToken: () => enqueueOperation(releaseToken),
  };
}
