import { createQueryCache } from '../services/queryCache.js';
import { QUEUE_SENDERS } from '../services/queueSenders.js';
import { getUserPrefix, USERS_PREFIX } from '../services/versionedStorage.js';
import { preloadOverview } from './preloadOverview.js';
import { createQueryManager } from './queryManager.js';
import { startQueuePruner } from './queuePruner.js';
import { startQueueWorker } from './queueWorker.js';
import { watchMemberships, watchProfile } from './sessionWatchers.js';
import { loadUserState, startUserPersistence } from './userPersistence.js';
import { replaceUserState } from './index.js';

/** Restores one user's stored state, then starts their listeners and queues. */
export async function startSession({ services, store, versionedStorage, userId }) {
  const userPrefix = getUserPrefix(userId);
  const cachePrefix = `${userPrefix}cache/`;
  const cache = createQueryCache(versionedStorage, cachePrefix);
  store.dispatch(replaceUserState(await loadUserState(versionedStorage, userId)));
  versionedStorage.removeMatchingRows(
    (key) => key.startsWith(USERS_PREFIX) && !key.startsWith(userPrefix),
  );

  const queryManager = createQueryManager({ services, store, cache });
  const context = { services, store, versionedStorage, cache, queryManager, userId };
  const stopFunctions = [
    startUserPersistence(context),
    startQueuePruner(store),
    watchMemberships(context),
    watchProfile(context),
    ...Object.entries(QUEUE_SENDERS).map(([queueName, send]) =>
      startQueueWorker({ store, userId, queueName, sendEntry: (entry) => send(services, entry) }),
    ),
    queryManager.closeAllQueries,
    cache.closeCache,
  ];
  await preloadOverview(context);
  let isSignOutRequested = false;

  function stopSession() {
    stopFunctions.forEach((stop) => stop());
  }

  /** An expired sign-in keeps the queue and drafts, for when the same user signs in again. */
  async function clearSessionData() {
    store.dispatch(replaceUserState({}));
    await versionedStorage.removeMatchingRows((key) =>
      key.startsWith(isSignOutRequested ? userPrefix : cachePrefix),
    );
  }

  /** Signs out and removes everything that the device holds for this user. */
  async function signOut() {
    isSignOutRequested = true;
    await services.auth.signOut();
  }

  return { userId, queryManager, signOut, stopSession, clearSessionData };
}
