import { createContext, use } from 'react';
import { hasPermission } from '../../domain/permissions.js';

export const ProjectContext = createContext(null);

/** Returns the screen's project document, with the user's `role` in it. */
export function useCurrentProject() {
  return use(ProjectContext);
}

export function usePermission(permission) {
  return hasPermission(useCurrentProject().role, permission);
}
