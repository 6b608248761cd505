import { useDispatch, useSelector } from 'react-redux';
import { selectPreferences, updatePreferences } from '../store/slices/preferences.js';
import { useServices } from './useServices.js';

/**
 * Returns the `permission` (`granted`, `requestable`, `denied`, or null until it is known), and
 * `enablePush`, which shows the system's dialog or, when that is no longer possible, opens Settings.
 */
export function usePushPermission() {
  const dispatch = useDispatch();
  const { device, pushGateway } = useServices();
  const permission = useSelector(selectPreferences).pushPermission;

  async function enablePush() {
    if (permission === 'requestable') {
      dispatch(updatePreferences({ pushPermission: await pushGateway.requestPermission() }));
    } else {
      await device.openSettings();
    }
  }

  return { permission, enablePush };
}
