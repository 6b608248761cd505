import { buildUserMembershipsQuery } from '../members/memberships.js';

async function listProjectIds(transaction, database, userId) {
  const memberships = await transaction.get(
    buildUserMembershipsQuery(database, userId).select('projectId'),
  );
  return memberships.docs.map((membership) => membership.get('projectId'));
}

/** `userIds` are the two participants of a direct conversation. */
export async function haveSharedProject(transaction, database, userIds) {
  const [firstProjectIds, secondProjectIds] = await Promise.all(
    userIds.map((userId) => listProjectIds(transaction, database, userId)),
  );
  return firstProjectIds.some((projectId) => secondProjectIds.includes(projectId));
}
