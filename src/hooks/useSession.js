import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/** Returns `{ userId, signOut, queryManager }`, or null when signed out. */
export function useSession() {
  return use(SessionContext);
}
