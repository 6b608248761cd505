import { getCacheKey, getQueryKey } from '../services/queries/descriptors.js';
import { closeQuery, openQuery, restoreCachedResult, updateQuery } from './slices/queries.js';

// An unused listener stays open briefly, so that returning to a screen costs no reads.
const RELEASE_DELAY_MS = 5000;

/** Shares one Firestore listener per descriptor, and mirrors its results to the store and the cache. */
export function createQueryManager({ services, store, cache }) {
  const subscriptions = new Map();

  function handleResult(queryKey, { documents, isFromCache }) {
    if (isFromCache) {
      // A non-empty result can come from another listener's documents; an empty one means no server.
      store.dispatch(
        updateQuery({ queryKey, isLive: false, isUnreachable: documents.length === 0 }),
      );
      return;
    }
    const result = { documents, receivedAt: services.clock.getCurrentTime().getTime() };
    store.dispatch(updateQuery({ queryKey, ...result, isLive: true, isUnreachable: false }));
    cache.saveResult(subscriptions.get(queryKey).cacheKey, result);
  }

  function handleError(queryKey, error) {
    const subscription = subscriptions.get(queryKey);
    subscription.hasFailed = true;
    store.dispatch(
      updateQuery({ queryKey, documents: undefined, isLive: false, errorCode: error.code }),
    );
    if (error.code === 'permission-denied') {
      cache.removeResults((key) => key === subscription.cacheKey);
    }
  }

  /** Starts the listener, replacing any previous one: a listener error is terminal. */
  function startListener(descriptor) {
    const queryKey = getQueryKey(descriptor);
    const subscription = subscriptions.get(queryKey);
    if (!subscription) return;

    subscription.stopListener?.();
    subscription.hasFailed = false;
    store.dispatch(openQuery({ queryKey, descriptor }));
    const cachedResult = descriptor.isCacheOnly
      ? cache.loadCollection(descriptor.collectionPath)
      : cache.loadResult(subscription.cacheKey);
    subscription.cacheRestoration = cachedResult.then((result) =>
      store.dispatch(restoreCachedResult({ queryKey, ...result })),
    );
    if (descriptor.isCacheOnly) return;

    subscription.stopListener = services.database.subscribeToQuery(
      descriptor,
      (result) => handleResult(queryKey, result),
      (error) => handleError(queryKey, error),
    );
  }

  function closeSubscription(queryKey) {
    const { releaseTimer, stopListener } = subscriptions.get(queryKey);
    clearTimeout(releaseTimer);
    stopListener?.();
    subscriptions.delete(queryKey);
    store.dispatch(closeQuery(queryKey));
  }

  /** Keeps the query live until the returned function is called. */
  function retainQuery(descriptor) {
    const queryKey = getQueryKey(descriptor);
    if (!subscriptions.has(queryKey)) {
      subscriptions.set(queryKey, { referenceCount: 0, cacheKey: getCacheKey(descriptor) });
    }
    const subscription = subscriptions.get(queryKey);
    clearTimeout(subscription.releaseTimer);
    subscription.referenceCount += 1;
    if (!subscription.stopListener || subscription.hasFailed) startListener(descriptor);

    return () => {
      if (descriptor.staysOpen) return;
      subscription.referenceCount -= 1;
      if (subscription.referenceCount === 0 && subscriptions.get(queryKey) === subscription) {
        subscription.releaseTimer = setTimeout(() => closeSubscription(queryKey), RELEASE_DELAY_MS);
      }
    };
  }

  /** Opens the query ahead of its first use. Resolves once its cached result is in the store. */
  async function preloadQuery(descriptor) {
    const releaseQuery = retainQuery(descriptor);
    await subscriptions.get(getQueryKey(descriptor)).cacheRestoration;
    releaseQuery();
  }

  function closeAllQueries() {
    [...subscriptions.keys()].forEach(closeSubscription);
  }

  return { retainQuery, preloadQuery, retryQuery: startListener, closeAllQueries };
}
