import { useServices } from './useServices.js';
import { useSession } from './useSession.js';
import { useToast } from './useToast.js';

/** Returns a function that deletes the account on the server, then clears the device and signs out. */
export function useDeleteAccount() {
  const { callFunction } = useServices();
  const session = useSession();
  const showToast = useToast();

  return async function deleteAccount(input = {}) {
    await callFunction('deleteAccount', input);
    await session.signOut();
    showToast({ message: 'Your account was deleted' });
  };
}
