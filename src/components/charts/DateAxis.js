import { clampNumber } from '../../../domain/numbers.js';
import { formatShortDate } from '../../utils/dateFormat.js';
import ChartLabel from './ChartLabel.js';

const MARKER_HALF_WIDTH = 19;
const MIN_LABEL_DISTANCE = 62;

/** The dates at `left` and `right`, and an optional `marker` of `{ label, x }` that hides one it would overlap. */
export default function DateAxis({ startDate, endDate, marker, left, right, y }) {
  const markerX = marker && clampNumber(marker.x, MARKER_HALF_WIDTH, right - MARKER_HALF_WIDTH);
  const isLabelVisible = (x) => !marker || Math.abs(markerX - x) > MIN_LABEL_DISTANCE;

  return (
    <>
      {isLabelVisible(left) && (
        <ChartLabel x={left} y={y} anchor="start" text={formatShortDate(startDate)} />
      )}
      {marker && <ChartLabel x={markerX} y={y} color="text" isBold text={marker.label} />}
      {isLabelVisible(right) && (
        <ChartLabel x={right} y={y} anchor="end" text={formatShortDate(endDate)} />
      )}
    </>
  );
}
