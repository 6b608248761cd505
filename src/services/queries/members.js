import { MEMBER_DIRECTORY_ID } from '../../../domain/memberDirectory.js';
import { buildRecordQuery } from './descriptors.js';

const MAX_LISTED_INVITES = 200;

// Most screens show names, so the directory is read once per session.
export function buildMemberDirectoryQuery(projectId) {
  return { ...buildRecordQuery(projectId, 'directories', MEMBER_DIRECTORY_ID), staysOpen: true };
}

export function buildMemberQuery(projectId, userId) {
  return buildRecordQuery(projectId, 'memberships', userId);
}

export function buildInvitesQuery(projectId) {
  return {
    collectionPath: 'invites',
    projectId,
    filters: [['projectId', '==', projectId]],
    order: [['expiresAt', 'desc']],
    limit: MAX_LISTED_INVITES,
  };
}
