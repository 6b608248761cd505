import { AppError } from './errors.js';
import { hasPermission } from './permissions.js';

/** For bugs and design items: only the author edits, and the author or a manager deletes. */
export function getAuthorPermissions(recordType, record, { userId, role }) {
  const canEdit = record.createdBy === userId && hasPermission(role, recordType.permission);
  return { canEdit, canDelete: canEdit || hasPermission(role, 'record.deleteAny') };
}

/** Throws unless the user may make `mutation`. Any contributor may change the type's `sharedFields`. */
export function assertAuthorPermission(recordType, { mutation, before, userId, role }) {
  const { operation, fields } = mutation;
  if (operation === 'create') return;

  const { canEdit, canDelete } = getAuthorPermissions(recordType, before, { userId, role });
  const fieldNames = Object.keys(fields);
  const changesOnlySharedFields =
    fieldNames.length > 0 && fieldNames.every((name) => recordType.sharedFields?.includes(name));
  const isAllowed = operation === 'delete' ? canDelete : canEdit || changesOnlySharedFields;
  if (!isAllowed) {
    throw new AppError(
      'permission-denied',
      `user ${userId} cannot ${operation} ${recordType.collectionName}/${before.id} of ${before.createdBy}`,
    );
  }
}
