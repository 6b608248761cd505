import { MAX_LIST_LENGTH } from '../../../domain/statusReport.js';
import { countDoneMilestones, countOpenRisks, getRecordCount } from '../../../domain/summary.js';
import { CHANGE_REQUEST_STATUS_DETAILS, formatImpact } from '../../config/changeRequests.js';
import { describeMilestoneState } from '../../config/milestones.js';
import { RISK_SEVERITY_DETAILS } from '../../config/risks.js';
import { formatDate } from '../dateFormat.js';

function describeMilestones({ milestones, summary, currentDate }) {
  return {
    title: 'Milestones',
    caption: `${countDoneMilestones(summary)} of ${getRecordCount(summary, 'milestones')} done`,
    emptyText: 'No milestones yet.',
    routeName: 'Timeline',
    rows: milestones.map((milestone) => ({
      id: milestone.id,
      title: milestone.title,
      detail: formatDate(milestone.dueDate, currentDate),
      badge: describeMilestoneState(milestone, currentDate),
    })),
  };
}

function describeRisks({ risks, summary }) {
  return {
    title: 'Risks',
    caption: `${countOpenRisks(summary)} open`,
    emptyText: 'No open risks.',
    routeName: 'Risks',
    rows: risks.map(({ id, title, severity }) => ({
      id,
      title,
      badge: RISK_SEVERITY_DETAILS[severity],
    })),
  };
}

function describeDecisions({ project, decisions, openRequests }, locale) {
  const openCountText = `${openRequests.length}${openRequests.length > MAX_LIST_LENGTH ? '+' : ''}`;
  return {
    title: 'Decisions',
    caption: `${decisions.length} made, ${openCountText} open`,
    emptyText: 'No decisions in this period.',
    routeName: 'ChangeRequests',
    rows: [...decisions, ...openRequests].map((request) => ({
      id: request.id,
      title: request.title,
      detail: formatImpact(request, { currency: project.currency, locale }),
      badge: CHANGE_REQUEST_STATUS_DETAILS[request.status],
    })),
  };
}

/** Returns the report's lists as `{ heading, emptyText, routeName, rows }`. */
export function describeLists(report, locale) {
  return [describeMilestones(report), describeRisks(report), describeDecisions(report, locale)].map(
    ({ title, caption, rows, ...list }) => ({
      ...list,
      heading: rows.length > 0 ? `${title} · ${caption}` : title,
      rows: rows.slice(0, MAX_LIST_LENGTH),
    }),
  );
}
