import { FORECAST_HORIZON_YEARS } from '../../../domain/deliveryForecast.js';
import { formatCount } from '../../../domain/text.js';
import { formatDate } from '../dateFormat.js';

const NO_BREAK_SPACE = '\u00A0';

const TEXTS_BY_STATUS = {
  needsHistory: 'Forecast needs more history',
  noPointsLeft: 'No points left',
  noVelocity: 'No recent progress to forecast from',
};

/** `88%`. A forecast is never certain, so the ends read `over 99%` and `under 1%`. */
export function formatProbability(probability) {
  if (probability > 0.99) return 'over 99%';
  return probability < 0.01 ? 'under 1%' : `${Math.round(probability * 100)}%`;
}

function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

function describeFinish({ status, likelyDate, safeDate }, currentDate) {
  if (status !== 'ready') return TEXTS_BY_STATUS[status];
  if (!likelyDate) return `Likely over ${FORECAST_HORIZON_YEARS} years away`;
  const likelyText = `Likely done ${preventLineBreaks(formatDate(likelyDate, currentDate))}`;
  if (!safeDate) return `${likelyText} or later`;
  return safeDate === likelyDate
    ? likelyText
    : `${likelyText} – ${preventLineBreaks(formatDate(safeDate, currentDate))}`;
}

/** `Likely done Feb 19 – Mar 5 · due Mar 12 · 2 items unestimated` */
export function describeDelivery(forecast, currentDate) {
  const { status, endDate, unestimatedItemCount } = forecast;
  const hasUnestimatedItems = status !== 'needsHistory' && unestimatedItemCount > 0;
  return [
    describeFinish(forecast, currentDate),
    preventLineBreaks(`due ${formatDate(endDate, currentDate)}`),
    hasUnestimatedItems && `${formatCount(unestimatedItemCount, 'item')} unestimated`,
  ]
    .filter(Boolean)
    .join(' · ');
}
