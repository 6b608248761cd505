import { useStore } from 'react-redux';
import { AppError } from '../../domain/errors.js';
import { waitForState } from '../store/observeState.js';
import { selectQueueEntries } from '../store/slices/queue.js';
import { useAssertOnline, useCallFunction } from './useOnlineAction.js';

const QUEUE_TIMEOUT_MS = 30_000;

function selectIsQueueDrained(state) {
  return !selectQueueEntries(state).some(
    ({ queueName, status }) => queueName === 'mutations' && status === 'pending',
  );
}

/** Like useCallFunction, but the call waits for the queued team edits, so that it sees them. */
export function useCallAfterQueue() {
  const store = useStore();
  const assertOnline = useAssertOnline();
  const callFunction = useCallFunction();

  return async function callAfterQueue(name, input) {
    assertOnline();
    await waitForState(store, selectIsQueueDrained, QUEUE_TIMEOUT_MS);
    if (!selectIsQueueDrained(store.getState())) {
      throw new AppError('unavailable', `mutation queue did not drain in ${QUEUE_TIMEOUT_MS} ms`);
    }
    return callFunction(name, input);
  };
}
