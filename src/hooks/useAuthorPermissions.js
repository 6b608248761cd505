import { getAuthorPermissions } from '../../domain/authorship.js';
import { useCurrentProject } from './useCurrentProject.js';
import { useSession } from './useSession.js';

/** Returns a function from a bug or a design item to the user's `{ canEdit, canDelete }`. */
export function useAuthorPermissions(recordType) {
  const { userId } = useSession();
  const { role } = useCurrentProject();
  return (record) => getAuthorPermissions(recordType, record, { userId, role });
}
