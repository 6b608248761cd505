import { getErrorMessage } from '../config/errorMessages.js';
import { updateProfile } from '../services/profile.js';
import { useAssertOnline } from './useOnlineAction.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';
import { useToast } from './useToast.js';

/**
 * Returns a function that saves profile fields and shows a failure as a toast. Unlike
 * useOnlineAction, it accepts a call while another is pending: a switch can be turned back at once.
 */
export function useProfileUpdate() {
  const services = useServices();
  const { userId } = useSession();
  const assertOnline = useAssertOnline();
  const showToast = useToast();

  return async function saveFields(fields) {
    try {
      assertOnline();
      await updateProfile(services, userId, fields);
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  };
}
