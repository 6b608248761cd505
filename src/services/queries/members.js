import { buildRecordQuery } from './descriptors.js';

const MAX_LISTED_INVITES = 200;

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
