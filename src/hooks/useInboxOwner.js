import { useSelector } from 'react-redux';
import { selectProjectSelection } from '../store/slices/projectSelection.js';
import { useSession } from './useSession.js';

/** Returns the `owner` argument of the Inbox queries. */
export function useInboxOwner() {
  const { knownProjectIds } = useSelector(selectProjectSelection);
  return { userId: useSession().userId, projectIds: knownProjectIds };
}
