import { formatCompactMoney } from '../../../domain/money.js';
import { calculateProgressPercent } from '../../../domain/summary.js';
import { formatCount } from '../../../domain/text.js';
import { BUDGET_STATUSES } from '../../config/health.js';
import { formatPointDelta } from '../sprintFormat.js';

/** Returns the Badge props that compare a figure with the one of the period before. */
function describeChange(value, previousValue, { previousText, risingTone, fallingTone }) {
  if (value === previousValue) return { label: 'No change', tone: 'neutral' };
  return value > previousValue
    ? { label: `Up from ${previousText}`, icon: 'trending-up', tone: risingTone }
    : { label: `Down from ${previousText}`, icon: 'trending-down', tone: fallingTone };
}

function describeDonePoints({ activity, previousActivity, summary }) {
  const { donePoints, hasMoreItems } = activity;
  const gainedPercent = calculateProgressPercent({ donePoints, totalPoints: summary.totalPoints });
  const isComparable = !hasMoreItems && !previousActivity.hasMoreItems;
  return {
    label: 'Points done',
    value: `${donePoints.toLocaleString('en-US')}${hasMoreItems ? '+' : ''}`,
    caption: donePoints > 0 ? `+${gainedPercent}% progress` : 'No progress',
    badge:
      isComparable &&
      describeChange(donePoints, previousActivity.donePoints, {
        previousText: previousActivity.donePoints.toLocaleString('en-US'),
        risingTone: 'success',
        fallingTone: 'warning',
      }),
  };
}

function describeScope({ activity, previousActivity }) {
  return {
    label: 'Scope change',
    value: formatPointDelta(activity.scopePoints),
    caption: 'Points, mid-sprint',
    badge: describeChange(activity.scopePoints, previousActivity.scopePoints, {
      previousText: formatPointDelta(previousActivity.scopePoints),
      risingTone: 'warning',
      fallingTone: 'neutral',
    }),
  };
}

function describeSpend({ project, summary, budget }, locale) {
  const formatAmount = (amountMinor) =>
    formatCompactMoney(amountMinor, { currency: project.currency, locale });
  return {
    label: 'Spent to date',
    value: formatAmount(summary.spentMinor),
    caption: `Budget ${formatAmount(project.budgetTotalMinor)}`,
    badge: {
      ...BUDGET_STATUSES[budget.status],
      label: `Forecast ${formatAmount(budget.forecastMinor)}`,
    },
  };
}

function describeBuilds({ activity, previousActivity }) {
  const { passPercent, runCount, hasMoreRuns } = activity;
  const label = 'Builds passed';
  if (passPercent === null) return { label, value: 'No runs', caption: 'In this period' };
  return {
    label,
    value: `${passPercent}%`,
    caption: `${hasMoreRuns ? 'Latest' : 'Of'} ${formatCount(runCount, 'run')}`,
    badge:
      previousActivity.passPercent !== null &&
      describeChange(passPercent, previousActivity.passPercent, {
        previousText: `${previousActivity.passPercent}%`,
        risingTone: 'success',
        fallingTone: 'warning',
      }),
  };
}

/** Returns the report's four tiles as `{ label, value, caption, badge? }`. */
export function describeMetrics(report, locale) {
  return [
    describeDonePoints(report),
    describeScope(report),
    describeSpend(report, locale),
    describeBuilds(report),
  ];
}
