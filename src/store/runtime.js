import { createVersionedStorage, PREFERENCES_KEY } from '../services/versionedStorage.js';
import { observeState } from './observeState.js';
import { startSession } from './session.js';
import { selectIsOnline, setAuthenticatedUserId, setIsOnline } from './slices/connection.js';
import { selectPreferences, updatePreferences } from './slices/preferences.js';

/**
 * Connects the store to the device and to Auth. Calls `onSessionChange` with the signed-in user's
 * session, or null. Returns a function that stops everything.
 */
export function startRuntime({ services, store, onSessionChange }) {
  const versionedStorage = createVersionedStorage(services.storage);
  let session = null;
  let isStopped = false;

  async function switchUser(userId) {
    if (isStopped || (session && session.userId === userId)) return;
    if (session) {
      onSessionChange(null);
      session.stopSession();
      await session.clearSessionData();
    }
    store.dispatch(updatePreferences({ lastSignedInUserId: userId }));
    session = userId && (await startSession({ services, store, versionedStorage, userId }));
    if (isStopped) {
      session?.stopSession();
    } else {
      onSessionChange(session);
    }
  }

  // Auth can take a minute on a weak signal, so the last user's cache is shown without it.
  async function restoreLastSession() {
    store.dispatch(updatePreferences(await versionedStorage.readRow(PREFERENCES_KEY)));
    const { lastSignedInUserId } = selectPreferences(store.getState());
    if (lastSignedInUserId) await switchUser(lastSignedInUserId);
  }

  let lastTransition = restoreLastSession();
  const stopFunctions = [
    observeState(store, selectPreferences, (preferences) =>
      versionedStorage.writeRow(PREFERENCES_KEY, preferences),
    ),
    observeState(
      store,
      selectIsOnline,
      (isOnline) => isOnline && services.database.resetConnection(),
    ),
    services.device.subscribeToConnectivity((isOnline) => store.dispatch(setIsOnline(isOnline))),
    services.auth.subscribeToUserId((userId) => {
      store.dispatch(setAuthenticatedUserId(userId));
      lastTransition = lastTransition.then(() => switchUser(userId));
    }),
  ];

  return () => {
    isStopped = true;
    stopFunctions.forEach((stop) => stop());
    session?.stopSession();
  };
}
