import { string } from 'yup';
import { ROLES } from './permissions.js';

export const roleSchema = string().required().oneOf(ROLES);

/** A project always keeps a manager, so its sole manager cannot leave or take another role. */
export function isSoleManager(members, userId) {
  const managers = members.filter(({ role }) => role === 'manager');
  return managers.length === 1 && managers[0].userId === userId;
}

/** `a manager`, `an engineer` */
export function formatRoleWithArticle(role) {
  return role === 'engineer' ? `an ${role}` : `a ${role}`;
}
