import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCanSendAs } from '../store/slices/connection.js';
import { updatePreferences } from '../store/slices/preferences.js';
import { useIsInForeground } from './useIsInForeground.js';
import { usePushPermission } from './usePushPermission.js';
import { useServices } from './useServices.js';

const RETRY_DELAY_MS = 15_000;

/** Keeps this device registered for `userId` alone, or for nobody when it is null. */
export function usePushRegistration(userId) {
  const dispatch = useDispatch();
  const { pushGateway } = useServices();
  const { permission } = usePushPermission();
  const isInForeground = useIsInForeground();
  const canSend = useSelector((state) => selectCanSendAs(state, userId));

  // Both the permission and the token can change while the app is in the background.
  useEffect(() => {
    if (!isInForeground) return;
    pushGateway
      .getPermission()
      .then((pushPermission) => dispatch(updatePreferences({ pushPermission })));
  }, [dispatch, isInForeground, pushGateway]);

  useEffect(() => {
    if (!permission || !canSend || !isInForeground) return undefined;
    let isCancelled = false;
    let retryTimer;

    async function updateRegistration() {
      try {
        await (userId && permission === 'granted'
          ? pushGateway.register(userId)
          : pushGateway.unregister());
      } catch (error) {
        if (isCancelled) return;
        console.warn(`Push registration update failed: ${error.message}`);
        retryTimer = setTimeout(updateRegistration, RETRY_DELAY_MS);
      }
    }

    updateRegistration();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [canSend, isInForeground, permission, pushGateway, userId]);
}
