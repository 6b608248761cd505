/** `projects/{projectId}/directories/members` lists a project's people, so that names cost one read. */
export const MEMBER_DIRECTORY_ID = 'members';

/** The photo stays in the membership, and is read only for a row that shows it. */
export function buildDirectoryEntry({ displayName, email, jobTitle, avatarThumbnailUrl }, role) {
  return { displayName, email, jobTitle, hasPhoto: Boolean(avatarThumbnailUrl), role };
}

/** Returns current and former members. A former member has only a name, and no `role`. */
export function listDirectoryPeople({ projectId, people }) {
  return Object.entries(people).map(([userId, entry]) => ({
    ...entry,
    id: userId,
    userId,
    projectId,
  }));
}

export function listDirectoryMembers(directory) {
  return listDirectoryPeople(directory).filter(({ role }) => role);
}
