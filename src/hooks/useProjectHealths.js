import { getCalendarDate } from '../../domain/calendar.js';
import { calculateHealth, compareHealthStatuses } from '../../domain/health.js';
import { buildSummaryQuery } from '../services/queries/projects.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useLiveQueries } from './useLiveQuery.js';
import { useOwnMemberships, useOwnProjects } from './useOwnProjects.js';

function compareEntries(first, second) {
  return compareHealthStatuses(first.health?.status ?? 'green', second.health?.status ?? 'green');
}

/**
 * Returns the user's projects as `entries` of `{ project, summary, health }`, worst health first.
 * While a summary is loading the order is unknown, so it returns only their `loadingCount`. A
 * project whose summary is unavailable has no health.
 */
export function useProjectHealths() {
  const projectIds = (useOwnMemberships().data ?? []).map(({ projectId }) => projectId);
  const projects = useOwnProjects();
  const summaryResults = useLiveQueries(projectIds.map(buildSummaryQuery));
  const currentTime = useCurrentTime();
  if (summaryResults.some(({ status }) => status === 'loading')) {
    return { entries: [], loadingCount: projectIds.length };
  }

  const entries = projects.map((project) => {
    const summary = summaryResults[projectIds.indexOf(project.id)].data;
    const currentDate = getCalendarDate(currentTime, project.timezone);
    const health = summary && calculateHealth({ project, summary, currentDate });
    return { project, summary, health };
  });
  return { entries: entries.sort(compareEntries), loadingCount: 0 };
}
