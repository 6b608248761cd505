import { formatCount, truncateText } from '../../../domain/text.js';
import { describeHealthCause, HEALTH_STATUSES } from '../../config/health.js';
import { describeProgress } from '../../config/progress.js';
import { formatDate, formatDateRange } from '../dateFormat.js';
import { describeIdealGap } from '../sprintFormat.js';
import { describeDelivery, formatProbability } from './forecastText.js';
import { describeLists } from './reportLists.js';
import { describeMetrics } from './reportMetrics.js';

const NAMED_ITEM_COUNT = 2;
const MAX_NAME_LENGTH = 50;

export function describePeriod({ kind, sprint, startDate, endDate }) {
  const dateRange = formatDateRange(startDate, endDate);
  return kind === 'week' ? dateRange : `${dateRange} · ${sprint.name}`;
}

function describeFinishedWork({ doneItems, hasMoreItems }) {
  if (doneItems.length === 0) return 'No items were finished in this period.';
  const titles = doneItems
    .slice(0, NAMED_ITEM_COUNT)
    .map(({ title }) => `“${truncateText(title, MAX_NAME_LENGTH)}”`)
    .join(' and ');
  if (doneItems.length <= NAMED_ITEM_COUNT) return `The team finished ${titles}.`;
  const countText = `${hasMoreItems ? 'at least ' : ''}${formatCount(doneItems.length, 'item')}`;
  return `The team finished ${countText}, including ${titles}.`;
}

function describeSprint(sprint, burndown) {
  const name = truncateText(sprint.name, MAX_NAME_LENGTH);
  const scopeText = formatCount(burndown.committedPoints + burndown.scopePoints, 'point');
  if (burndown.isClosed) return `${name} closed with ${burndown.donePoints} of ${scopeText} done.`;
  const idealGapText = describeIdealGap(burndown.pointsAboveIdeal).toLowerCase();
  return `${name} has ${burndown.remainingPoints} of ${scopeText} left, ${idealGapText}.`;
}

function listHighlights({ activity, period, burndown, delivery, currentDate }) {
  return [
    describeFinishedWork(activity),
    burndown && describeSprint(period.sprint, burndown),
    delivery.status === 'ready' &&
      `The chance of finishing by ${formatDate(delivery.endDate, currentDate)} is ${formatProbability(delivery.onTimeProbability)}.`,
  ].filter(Boolean);
}

/** Puts the result of buildStatusReport into the words that the screen, the PDF and the announcement share. */
export function describeReport(report, locale) {
  return {
    periodText: describePeriod(report.period),
    healthBadge: HEALTH_STATUSES[report.health.status],
    causeTexts: report.health.causes.map((cause) => describeHealthCause(cause).text),
    progress: describeProgress(report.summary),
    deliveryText: describeDelivery(report.delivery, report.currentDate),
    metrics: describeMetrics(report, locale),
    highlights: listHighlights(report),
    lists: describeLists(report, locale),
  };
}
