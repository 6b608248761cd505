import { formatCount } from '../../../domain/text.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { formatWeekdayDate } from '../../utils/dateFormat.js';
import { describeIdealGap, formatPointDelta } from '../../utils/sprintFormat.js';
import BurndownLines from './BurndownLines.js';
import ChartFrame from './ChartFrame.js';
import DateAxis from './DateAxis.js';
import { calculateTicks, createLinearScale } from './scales.js';
import ScopeMarkers from './ScopeMarkers.js';
import ValueAxis, { estimateAxisWidth } from './ValueAxis.js';

const PADDING = { top: 20, right: 6, bottom: 22 };

function describeBurndown({ remainingPoints, committedPoints, scopePoints, pointsAboveIdeal }) {
  const scopeText = formatCount(committedPoints + scopePoints, 'point');
  return `Burndown: ${remainingPoints} of ${scopeText} remaining. ${describeIdealGap(pointsAboveIdeal)}.`;
}

function describeDay({ date, remainingPoints, idealPoints, scopeDelta }) {
  const parts = [
    remainingPoints !== null && `${remainingPoints} remaining`,
    `ideal ${Math.round(idealPoints)}`,
    scopeDelta !== 0 && `${formatPointDelta(scopeDelta)} scope`,
  ];
  return `${formatWeekdayDate(date)}: ${parts.filter(Boolean).join(', ')}`;
}

/** `burndown` comes from calculateBurndown. */
export default function BurndownChart({ burndown, height = 190 }) {
  const [width, handleLayout] = useMeasuredWidth();
  const { days, currentIndex, maxPoints } = burndown;
  const ticks = calculateTicks(maxPoints);
  const left = estimateAxisWidth(ticks);
  const getX = createLinearScale(days.length - 1, [left, width - PADDING.right]);
  const getY = createLinearScale(ticks.at(-1), [height - PADDING.bottom, PADDING.top]);

  return (
    <ChartFrame
      summary={describeBurndown(burndown)}
      dataPoints={days.map((day, index) => ({ x: getX(index), description: describeDay(day) }))}
      initialIndex={currentIndex}
      width={width}
      height={height}
      baselineY={getY(0)}
      onLayout={handleLayout}
    >
      <ValueAxis ticks={ticks} getY={getY} left={left} right={width} />
      <DateAxis
        startDate={days[0].date}
        endDate={days.at(-1).date}
        marker={{ label: burndown.isClosed ? 'Closed' : 'Today', x: getX(currentIndex) }}
        left={left}
        right={width}
        y={height - 4}
      />
      <BurndownLines burndown={burndown} getX={getX} getY={getY} />
      <ScopeMarkers burndown={burndown} getX={getX} getY={getY} right={width} />
    </ChartFrame>
  );
}
