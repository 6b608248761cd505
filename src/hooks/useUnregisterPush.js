import { useStore } from 'react-redux';
import { selectIsOnline } from '../store/slices/connection.js';
import { useServices } from './useServices.js';

const UNREGISTER_TIMEOUT_MS = 5000;

/**
 * Returns the function that sign-out awaits. It never rejects and waits only briefly, because
 * usePushRegistration unregisters a signed-out device as soon as it has a connection.
 */
export function useUnregisterPush() {
  const store = useStore();
  const { pushGateway } = useServices();

  return async function unregisterPush() {
    if (!selectIsOnline(store.getState())) return;
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
    });
    await Promise.race([Promise.allSettled([pushGateway.unregister()]), timeout]);
    clearTimeout(timer);
  };
}
