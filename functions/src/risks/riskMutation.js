import { riskType } from '../../../domain/records/risk.js';
import { formatUserToken } from '../../../domain/text.js';

function describeChange(before, after) {
  if (!after) return null;
  if (!before) return { kind: 'risk.opened', action: `added a ${after.severity} risk` };
  if (before.open && !after.open) return { kind: 'risk.closed', action: 'closed a risk' };
  if (!before.open && after.open) {
    return { kind: 'risk.opened', action: `reopened a ${after.severity} risk` };
  }
  if (before.severity !== after.severity) {
    return { kind: 'risk.changed', action: `changed a risk to ${after.severity}` };
  }
  return null;
}

function describeEvent({ before, after, userId }) {
  const change = describeChange(before, after);
  if (!change) return null;
  return {
    kind: change.kind,
    targetType: 'risk',
    summary: `${formatUserToken(userId)} ${change.action}`,
    detail: after.title,
  };
}

export const riskMutation = { recordType: riskType, describeEvent };
