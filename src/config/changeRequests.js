import { formatMoney, formatRoundedMoney, getFractionDigits } from '../../domain/money.js';
import { formatCount } from '../../domain/text.js';

export const CHANGE_REQUEST_ICON = 'git-pull-request-outline';

export const CHANGE_REQUEST_STATUS_DETAILS = {
  open: { label: 'Open', icon: CHANGE_REQUEST_ICON, tone: 'primary' },
  approved: { label: 'Approved', icon: 'checkmark-circle-outline', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle-outline', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', icon: 'arrow-undo-outline', tone: 'neutral' },
};

function formatSign(value) {
  return value < 0 ? '−' : '+';
}

/** `+$8,000`, `−$49.50` */
export function formatCostImpact(costMinor, moneyOptions) {
  const isWholeAmount = costMinor % 10 ** getFractionDigits(moneyOptions.currency) === 0;
  const formatAmount = isWholeAmount ? formatRoundedMoney : formatMoney;
  return formatSign(costMinor) + formatAmount(Math.abs(costMinor), moneyOptions);
}

/** `+5 days`, `−1 day` */
export function formatScheduleImpact(scheduleDays) {
  return formatSign(scheduleDays) + formatCount(Math.abs(scheduleDays), 'day');
}

/** `+$8,000 · +5 days`, or '' for a request without an impact. */
export function formatImpact({ costMinor, scheduleDays }, moneyOptions) {
  return [
    costMinor && formatCostImpact(costMinor, moneyOptions),
    scheduleDays && formatScheduleImpact(scheduleDays),
  ]
    .filter(Boolean)
    .join(' · ');
}
