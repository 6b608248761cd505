import { buildNextMilestonesQuery } from '../services/queries/milestones.js';
import {
  buildOwnMembershipsQuery,
  buildProjectQuery,
  buildSummaryQuery,
} from '../services/queries/projects.js';
import { buildActiveSprintQuery, buildClosedSprintsQuery } from '../services/queries/sprints.js';
import { selectProjectSelection } from './slices/projectSelection.js';

/** Restores the overview's cached results, so that the first frame shows them instead of a skeleton. */
export async function preloadOverview({ store, queryManager, userId }) {
  const { selectedProjectId, knownProjectIds } = selectProjectSelection(store.getState());
  const projectId = knownProjectIds.find((id) => id === selectedProjectId) ?? knownProjectIds[0];
  if (!projectId) return;

  const descriptors = [
    buildOwnMembershipsQuery(userId),
    buildProjectQuery(projectId),
    buildSummaryQuery(projectId),
    buildActiveSprintQuery(projectId),
    buildClosedSprintsQuery(projectId),
    buildNextMilestonesQuery(projectId),
  ];
  await Promise.all(descriptors.map(queryManager.preloadQuery));
}
