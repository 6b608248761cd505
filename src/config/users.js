export const DELETED_USER = { displayName: 'Deleted user', isDeleted: true };
export const UNLOADED_USER = { displayName: '…' };
