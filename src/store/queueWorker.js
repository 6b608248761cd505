import { selectCanSendAs } from './slices/connection.js';
import { commitWrite, rejectWrite, selectQueueEntries } from './slices/queue.js';

// A network failure and a server crash both report `internal`, so attempts while online are capped.
const TRANSIENT_ERROR_CODES = [
  'aborted',
  'deadline-exceeded',
  'internal',
  'resource-exhausted',
  'unauthenticated',
  'unavailable',
];
const MAX_ATTEMPTS = 8;
const BASE_RETRY_DELAY_MS = 250;

/** Sends one queue's pending entries in order, one at a time. Returns a function that stops it. */
export function startQueueWorker({ store, userId, queueName, sendEntry }) {
  let isBusy = false;
  let isStopped = false;
  let attemptCount = 0;
  let retryTimer;

  const canSend = () => !isStopped && selectCanSendAs(store.getState(), userId);

  function finishEntry(action) {
    attemptCount = 0;
    isBusy = false;
    // The store subscription then sends the next entry.
    if (!isStopped) store.dispatch(action);
  }

  function handleFailure(entry, { code, details }) {
    attemptCount = canSend() ? attemptCount + 1 : 0;
    if (isStopped || !TRANSIENT_ERROR_CODES.includes(code) || attemptCount >= MAX_ATTEMPTS) {
      finishEntry(rejectWrite({ id: entry.id, error: { code, details } }));
      return;
    }
    retryTimer = setTimeout(
      () => {
        isBusy = false;
        sendNextEntry();
      },
      BASE_RETRY_DELAY_MS * 2 ** attemptCount,
    );
  }

  function sendNextEntry() {
    if (isBusy || !canSend()) return;
    const entry = selectQueueEntries(store.getState()).find(
      (candidate) => candidate.queueName === queueName && candidate.status === 'pending',
    );
    if (!entry) return;

    isBusy = true;
    sendEntry(entry).then(
      (result) => finishEntry(commitWrite({ id: entry.id, version: result?.version })),
      (error) => handleFailure(entry, error),
    );
  }

  const unsubscribe = store.subscribe(sendNextEntry);
  sendNextEntry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
