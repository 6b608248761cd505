import { Circle } from 'react-native-svg';
import { clampNumber } from '../../../domain/numbers.js';
import { useTheme } from '../../theme/theme.js';
import { formatPointDelta } from '../../utils/sprintFormat.js';
import ChartLabel from './ChartLabel.js';
import { estimateLabelWidth } from './scales.js';

/** A dot on each day with a scope change. Only the latest has a label, so labels never overlap. */
export default function ScopeMarkers({ burndown: { days, currentIndex }, getX, getY, right }) {
  const { colors } = useTheme();
  const markers = days
    .slice(0, currentIndex + 1)
    .map((day, index) => ({ ...day, x: getX(index), y: getY(day.remainingPoints) }))
    .filter((day) => day.scopeDelta !== 0);
  const latestMarker = markers.at(-1);
  if (!latestMarker) return null;

  const label = `${formatPointDelta(latestMarker.scopeDelta)} scope`;
  const halfWidth = estimateLabelWidth([label]) / 2;
  return (
    <>
      {markers.map(({ date, x, y }) => (
        <Circle
          key={date}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.warning}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
      <ChartLabel
        x={clampNumber(latestMarker.x, getX(0) + halfWidth, right - halfWidth)}
        y={latestMarker.y - 10}
        color="warningText"
        isBold
        text={label}
      />
    </>
  );
}
