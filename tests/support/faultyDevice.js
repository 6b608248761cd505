import { AppError } from '../../domain/errors.js';
import { createAppStore } from '../../src/store/index.js';
import { startRuntime } from '../../src/store/runtime.js';
import { createFakeDevice } from './fakeDevice.js';
import { createFakeStorage } from './fakeStorage.js';
import { connectWithMockToken } from './mockTokenClient.js';

/**
 * Runs the app's store, storage and queues for `client`'s user, with no screens. When
 * `shouldLoseReply()` holds, a write commits but the device sees a network failure.
 */
export async function startFaultyDevice({ firebaseProjectId, client, shouldLoseReply }) {
  const { userId } = client;
  const { database, closeClient } = connectWithMockToken(firebaseProjectId, { sub: userId });

  function addReplyLoss(sendRequest) {
    return async (...args) => {
      const reply = await sendRequest(...args);
      if (shouldLoseReply()) throw new AppError('unavailable', 'reply was dropped');
      return reply;
    };
  }

  // A deployed callable reports any unexpected error, such as a failed Firestore call, as `internal`.
  function callFunction(name, input) {
    return client.callFunction(name, input).catch((error) => {
      throw error instanceof AppError ? error : new AppError('internal', error.message);
    });
  }

  function subscribeToUserId(onChange) {
    onChange(userId);
    return () => {};
  }

  const services = {
    auth: { subscribeToUserId },
    callFunction: addReplyLoss(callFunction),
    database: { ...database, setDocument: addReplyLoss(database.setDocument) },
    clock: { getCurrentTime: () => new Date() },
    device: createFakeDevice(),
    storage: createFakeStorage(),
  };
  let store;
  let stopRuntime;

  function restartRuntime() {
    stopRuntime?.();
    store = createAppStore();
    return new Promise((resolve) => {
      // A new process starts only after the storage writes of the previous one have ended.
      setImmediate(() => {
        stopRuntime = startRuntime({ services, store, onSessionChange: resolve });
      });
    });
  }

  function stopDevice() {
    stopRuntime();
    return closeClient();
  }

  await restartRuntime();
  return {
    userId,
    getStore: () => store,
    setIsOnline: services.device.setIsOnline,
    restartRuntime,
    stopDevice,
  };
}
