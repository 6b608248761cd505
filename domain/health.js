import { calculateProjectForecast } from './budget.js';
import { sumNumbers } from './collections.js';

const STATUSES_BY_SEVERITY = ['red', 'amber', 'green'];

/** Sorts the worst status first. */
export function compareHealthStatuses(first, second) {
  return STATUSES_BY_SEVERITY.indexOf(first) - STATUSES_BY_SEVERITY.indexOf(second);
}

function countOverdueMilestones(summary, currentDate) {
  const overdueEntries = Object.entries(summary.upcomingMilestoneCounts).filter(
    ([dueDate]) => dueDate < currentDate,
  );
  return sumNumbers(overdueEntries.map(([, count]) => count));
}

/** Returns the project's status and every cause of it, red causes first. */
export function calculateHealth({ project, summary, currentDate }) {
  const defaultPipeline = summary.pipelines[summary.defaultPipelineId];
  const { high: highRiskCount, medium: mediumRiskCount } = summary.openRiskCounts;
  const overdueCount = countOverdueMilestones(summary, currentDate);
  const forecast = calculateProjectForecast({ project, summary, currentDate });

  const causes = [];
  if (defaultPipeline?.isFailing) {
    causes.push({
      kind: 'failingPipeline',
      status: 'red',
      pipelineId: summary.defaultPipelineId,
      pipelineName: defaultPipeline.name,
    });
  }
  if (highRiskCount > 0) {
    causes.push({ kind: 'highRisks', status: 'red', count: highRiskCount });
  }
  if (overdueCount > 0) {
    causes.push({ kind: 'overdueMilestones', status: 'red', count: overdueCount });
  }
  if (forecast.status !== 'green') {
    causes.push({
      kind: 'budgetForecast',
      status: 'amber',
      forecastMinor: forecast.forecastMinor,
      budgetTotalMinor: project.budgetTotalMinor,
    });
  }
  if (mediumRiskCount > 0) {
    causes.push({ kind: 'mediumRisks', status: 'amber', count: mediumRiskCount });
  }
  return { status: causes[0]?.status ?? 'green', causes };
}
