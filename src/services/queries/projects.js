import { SUMMARY_ID } from '../../../domain/summary.js';
import { buildRecordQuery } from './descriptors.js';

export function buildProfileQuery(userId) {
  return { collectionPath: 'users', documentId: userId };
}

export function buildOwnMembershipsQuery(userId) {
  return {
    collectionPath: 'memberships',
    isCollectionGroup: true,
    filters: [['userId', '==', userId]],
  };
}

export function buildProjectQuery(projectId) {
  return { collectionPath: 'projects', documentId: projectId };
}

export function buildSummaryQuery(projectId) {
  return buildRecordQuery(projectId, 'summaries', SUMMARY_ID);
}
