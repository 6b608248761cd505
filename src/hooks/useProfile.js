import { buildProfileQuery } from '../services/queries/projects.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

/** Returns the query result of the signed-in user's profile. */
export function useProfile() {
  return useLiveQuery(buildProfileQuery(useSession().userId));
}
