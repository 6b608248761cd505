import { MAX_NEW_EVENT_COUNT } from '../../../domain/inbox.js';

/**
 * `projectIds` are the user's projects. They filter nothing, but put each id in the query's key, so
 * that leaving a project removes its cached entries.
 */
function buildEntriesQuery({ userId, projectIds }, filters) {
  return {
    collectionPath: `users/${userId}/inbox`,
    filters,
    order: [['createdAt', 'desc']],
    projectIds,
  };
}

export function buildInboxQuery(owner, { projectId, isRecipientOnly } = {}) {
  return buildEntriesQuery(owner, [
    ...(projectId ? [['projectId', '==', projectId]] : []),
    ...(isRecipientOnly ? [['isRecipient', '==', true]] : []),
  ]);
}

export function buildNewEntriesQuery(owner, lastSeenAt) {
  const filters = [
    ['isOwnAction', '==', false],
    ['createdAt', '>', lastSeenAt],
  ];
  return {
    ...buildEntriesQuery(owner, filters),
    limit: MAX_NEW_EVENT_COUNT,
    // Each visit changes lastSeenAt, which would otherwise leave one more result in the cache.
    cacheKey: `newInboxEntries/${owner.projectIds}`,
  };
}
