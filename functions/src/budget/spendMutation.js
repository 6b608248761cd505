import { formatMoney } from '../../../domain/money.js';
import { spendType } from '../../../domain/records/spend.js';
import { formatUserToken } from '../../../domain/text.js';

function describeAmount({ amountMinor }, currency) {
  const amountText = formatMoney(Math.abs(amountMinor), { currency, locale: 'en-US' });
  return amountMinor < 0 ? `a refund of ${amountText}` : `${amountText} of spend`;
}

function describeChange(before, after) {
  if (!before) return { kind: 'spend.created', action: 'recorded' };
  if (!after) return { kind: 'spend.deleted', action: 'removed' };
  if (before.amountMinor !== after.amountMinor) {
    return { kind: 'spend.changed', action: 'changed an entry to' };
  }
  return null;
}

function describeEvent({ project, before, after, userId }) {
  const change = describeChange(before, after);
  if (!change) return null;
  const entry = after ?? before;
  return {
    kind: change.kind,
    targetType: 'spend',
    summary: `${formatUserToken(userId)} ${change.action} ${describeAmount(entry, project.currency)}`,
    detail: [entry.category, entry.note].filter(Boolean).join(' · '),
  };
}

export const spendMutation = { recordType: spendType, describeEvent };
