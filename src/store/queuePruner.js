import { overlayWrite } from './overlay.js';
import { selectQueries } from './slices/queries.js';
import { removeWrite, selectQueueEntries } from './slices/queue.js';

// A live query never shows a write that a teammate's later edit has superseded.
const SNAPSHOT_TIMEOUT_MS = 5000;

function listLaggingQueries(state, entry) {
  return Object.values(selectQueries(state)).filter(
    ({ descriptor, documents }) =>
      documents && overlayWrite(descriptor, documents, entry) !== documents,
  );
}

/**
 * Removes a committed entry once every open query shows its write, since the reply and the snapshot
 * arrive in either order. Returns a function that stops it.
 */
export function startQueuePruner(store) {
  const timersByEntryId = new Map();
  const timedOutEntryIds = new Set();

  function isSettled(entry) {
    const laggingQueries = listLaggingQueries(store.getState(), entry);
    return laggingQueries.every(({ isLive }) => isLive && timedOutEntryIds.has(entry.id));
  }

  function startTimer(entryId) {
    const timer = setTimeout(() => {
      timedOutEntryIds.add(entryId);
      pruneEntries();
    }, SNAPSHOT_TIMEOUT_MS);
    timersByEntryId.set(entryId, timer);
  }

  function pruneEntries() {
    const committedEntries = selectQueueEntries(store.getState()).filter(
      ({ status }) => status === 'committed',
    );
    committedEntries
      .filter(({ id }) => !timersByEntryId.has(id))
      .forEach(({ id }) => startTimer(id));

    const settledEntry = committedEntries.find(isSettled);
    if (!settledEntry) return;
    // Earlier writes to the record go first: left alone, one would be laid over the later result.
    const { id } = committedEntries.find(({ recordId }) => recordId === settledEntry.recordId);
    clearTimeout(timersByEntryId.get(id));
    timersByEntryId.delete(id);
    timedOutEntryIds.delete(id);
    // The store subscription then prunes the next entry.
    store.dispatch(removeWrite(id));
  }

  const unsubscribe = store.subscribe(pruneEntries);
  return () => {
    timersByEntryId.forEach((timer) => clearTimeout(timer));
    unsubscribe();
  };
}
