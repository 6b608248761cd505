import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { updateProfile } from '../../services/profile.js';

/** Returns a function that saves one control's profile fields and shows a failure as a toast. */
export function useProfileUpdate() {
  const services = useServices();
  const { userId } = useSession();
  const [saveFields] = useOnlineAction((fields) => updateProfile(services, userId, fields));
  return saveFields;
}
