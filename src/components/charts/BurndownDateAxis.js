import { clampNumber } from '../../../domain/numbers.js';
import { formatShortDate } from '../../utils/dateFormat.js';
import ChartLabel from './ChartLabel.js';

const CURRENT_LABEL_HALF_WIDTH = 19;
// A date closer than this to the current day's label would overlap it.
const MIN_LABEL_DISTANCE = 62;

export default function BurndownDateAxis({
  burndown: { days, currentIndex, isClosed },
  getX,
  y,
  right,
}) {
  const left = getX(0);
  const currentX = clampNumber(getX(currentIndex), left, right - CURRENT_LABEL_HALF_WIDTH);

  return (
    <>
      {currentX - left > MIN_LABEL_DISTANCE && (
        <ChartLabel x={left} y={y} anchor="start" text={formatShortDate(days[0].date)} />
      )}
      <ChartLabel x={currentX} y={y} color="text" isBold text={isClosed ? 'Closed' : 'Today'} />
      {right - currentX > MIN_LABEL_DISTANCE && (
        <ChartLabel x={right} y={y} anchor="end" text={formatShortDate(days.at(-1).date)} />
      )}
    </>
  );
}
