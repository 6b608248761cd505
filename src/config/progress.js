import { calculateProgressPercent, getRecordCount } from '../../domain/summary.js';
import { formatCount } from '../../domain/text.js';

export function describeProgress(summary) {
  if (getRecordCount(summary, 'backlogItems') === 0) return { value: 'No items yet' };
  const percent = calculateProgressPercent(summary);
  if (percent === null) return { value: 'Not estimated' };
  const caption = `${summary.donePoints.toLocaleString('en-US')} of ${formatCount(summary.totalPoints, 'point')}`;
  return { variant: 'heroFigure', value: `${percent}%`, caption };
}
