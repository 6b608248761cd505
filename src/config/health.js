import { formatCount } from '../../domain/text.js';

export const HEALTH_STATUSES = {
  green: { label: 'On track', icon: 'checkmark-circle', tone: 'success' },
  amber: { label: 'At risk', icon: 'alert-circle', tone: 'warning' },
  red: { label: 'Off track', icon: 'close-circle', tone: 'danger' },
};

export const BUDGET_STATUSES = {
  green: { ...HEALTH_STATUSES.green, label: 'Within budget' },
  amber: { ...HEALTH_STATUSES.amber, label: 'Near limit' },
  red: { ...HEALTH_STATUSES.red, label: 'Over budget' },
};

function describeForecast({ forecastMinor, budgetTotalMinor }) {
  if (budgetTotalMinor === 0) return 'There is spend but no budget';
  // Rounds up, so that a forecast just past a threshold is not shown as the threshold itself.
  return `Forecast is ${Math.ceil((forecastMinor * 100) / budgetTotalMinor).toLocaleString('en-US')}% of budget`;
}

const HEALTH_CAUSES = {
  failingPipeline: {
    icon: 'hammer-outline',
    routeName: 'PipelineRuns',
    getRouteParams: ({ pipelineId }) => ({ pipelineId }),
    getText: ({ pipelineName }) => `${pipelineName} is failing`,
  },
  highRisks: {
    icon: 'warning-outline',
    routeName: 'Risks',
    getText: ({ count }) => `${formatCount(count, 'high risk is', 'high risks are')} open`,
  },
  overdueMilestones: {
    icon: 'flag-outline',
    routeName: 'Timeline',
    getText: ({ count }) => `${formatCount(count, 'milestone is', 'milestones are')} overdue`,
  },
  budgetForecast: { icon: 'wallet-outline', routeName: 'Budget', getText: describeForecast },
  mediumRisks: {
    icon: 'warning-outline',
    routeName: 'Risks',
    getText: ({ count }) => `${formatCount(count, 'medium risk is', 'medium risks are')} open`,
  },
};

/** Returns `{ text, icon, routeName, routeParams }` for a cause from calculateHealth. */
export function describeHealthCause(cause) {
  const { getText, getRouteParams, ...presentation } = HEALTH_CAUSES[cause.kind];
  return { ...presentation, text: getText(cause), routeParams: getRouteParams?.(cause) };
}
