import { setTimeout as delay } from 'node:timers/promises';
import { memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';

const RENEWAL_INTERVAL_MS = 5000;
const MAX_FETCH_ATTEMPTS = 40;
const FETCH_RETRY_DELAY_MS = 300;

/** Firestore settings under which a renewed listener keeps no resume token from one that lost a write. */
export function createRecoverySettings() {
  return { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) };
}

function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Recovers from two faults of the Firestore emulator, both caused by a write that commits while a
 * listener is being added:
 * - The listener never receives that write. Each listener is therefore added again at intervals.
 * - The client's whole stream breaks. It is reopened at once, where the SDK would wait a minute.
 */
export function addEmulatorRecovery(database) {
  let lastResetTime = 0;

  // A reset fails every fetch in flight, so those failures must not cause another reset.
  function reopenStream() {
    if (Date.now() - lastResetTime < RENEWAL_INTERVAL_MS / 2) return;
    lastResetTime = Date.now();
    // The reset fails if the test has closed its client meanwhile.
    Promise.allSettled([database.resetConnection()]);
  }

  async function fetchDocuments(descriptor, attempt = 1) {
    const stallTimer = setTimeout(reopenStream, RENEWAL_INTERVAL_MS * Math.min(attempt, 3));
    try {
      return await database.fetchDocuments(descriptor).finally(() => clearTimeout(stallTimer));
    } catch (error) {
      if (error.code !== 'unavailable' || attempt === MAX_FETCH_ATTEMPTS) throw error;
      reopenStream();
      await delay(FETCH_RETRY_DELAY_MS);
      return fetchDocuments(descriptor, attempt + 1);
    }
  }

  function subscribeToQuery(descriptor, onResult, onError) {
    let lastResult = { documents: [] };
    let isAnswered = false;

    function forwardResult(result) {
      isAnswered = !result.isFromCache;
      lastResult = result;
      onResult(result);
    }

    function handleRenewedResult(result) {
      isAnswered = !result.isFromCache;
      if (result.isFromCache || isSameJson(result, lastResult)) return;
      const documents = result.documents.map(
        (document) => lastResult.documents.find((known) => isSameJson(known, document)) ?? document,
      );
      forwardResult({ ...result, documents });
    }

    function handleError(error) {
      clearInterval(timer);
      onError(error);
    }

    let unsubscribe = database.subscribeToQuery(descriptor, forwardResult, handleError);
    const timer = setInterval(() => {
      if (!isAnswered) reopenStream();
      isAnswered = false;
      unsubscribe();
      unsubscribe = database.subscribeToQuery(descriptor, handleRenewedResult, handleError);
    }, RENEWAL_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { ...database, fetchDocuments, subscribeToQuery };
}
