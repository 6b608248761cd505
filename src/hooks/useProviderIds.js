import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Returns the ids of the user's sign-in methods: none until Auth has restored the sign-in. */
export function useProviderIds() {
  const { auth } = useServices();
  const [user, setUser] = useState(auth.getCurrentUser);
  useEffect(() => auth.subscribeToUserId(() => setUser(auth.getCurrentUser())), [auth]);
  return user?.providerIds ?? [];
}
