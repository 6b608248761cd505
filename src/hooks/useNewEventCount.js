import { isNewEntry } from '../../domain/inbox.js';
import { buildNewEntriesQuery } from '../services/queries/inbox.js';
import { useInboxOwner } from './useInboxOwner.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useProfile } from './useProfile.js';

/** Returns the Inbox tab's badge count, or undefined until it is known. */
export function useNewEventCount() {
  const owner = useInboxOwner();
  const profile = useProfile().data;
  const entries = useLiveQuery(
    profile ? buildNewEntriesQuery(owner, profile.lastSeenAt) : null,
  ).data;
  // A cached result can be from before the latest visit.
  return entries?.filter((entry) => isNewEntry(entry, profile.lastSeenAt)).length;
}
