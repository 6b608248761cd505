import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import ChartBar from './ChartBar.js';
import ChartFrame from './ChartFrame.js';
import { calculateTicks, createLinearScale, estimateLabelWidth } from './scales.js';
import ValueAxis, { estimateAxisWidth } from './ValueAxis.js';

const PADDING = { top: 20, bottom: 22 };
const TODAY_LABEL_HEIGHT = 12;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_RATIO = 0.68;
// The last bar's label needs this much space after the bar's center.
const MIN_END_DISTANCE = 18;

/**
 * `bars` are `{ key, label, value, backgroundValue, valueLabel, description, isCurrent }`, at least
 * one. `backgroundValue` is drawn fainter, behind `value`. Labels that do not fit are omitted.
 */
export default function BarChart({ bars, summary, formatTick, height = 190 }) {
  const [width, handleLayout] = useMeasuredWidth();
  const currentIndex = bars.findIndex((bar) => bar.isCurrent);
  const initialIndex = currentIndex >= 0 ? currentIndex : bars.length - 1;
  const ticks = calculateTicks(
    Math.max(...bars.flatMap((bar) => [bar.value, bar.backgroundValue])),
  );

  const left = estimateAxisWidth(ticks, formatTick);
  const plotWidth = width - left;
  const slotWidth = Math.min(
    plotWidth / bars.length,
    (plotWidth - MIN_END_DISTANCE) / (bars.length - 0.5),
  );
  const baselineY = height - PADDING.bottom - (currentIndex >= 0 ? TODAY_LABEL_HEIGHT : 0);
  const getX = (index) => left + (index + 0.5) * slotWidth;
  const getY = createLinearScale(ticks.at(-1), [baselineY, PADDING.top]);

  const hasValueLabels = estimateLabelWidth(bars.map((bar) => bar.valueLabel)) <= slotWidth;
  const labelStride = Math.ceil(estimateLabelWidth(bars.map((bar) => `${bar.label} `)) / slotWidth);

  return (
    <ChartFrame
      summary={summary}
      dataPoints={bars.map(({ description }, index) => ({ x: getX(index), description }))}
      initialIndex={initialIndex}
      width={width}
      height={height}
      baselineY={baselineY}
      onLayout={handleLayout}
    >
      <ValueAxis ticks={ticks} formatTick={formatTick} getY={getY} left={left} right={width} />
      {bars.map((bar, index) => (
        <ChartBar
          key={bar.key}
          bar={bar}
          x={getX(index)}
          width={Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)}
          slotWidth={slotWidth}
          getY={getY}
          hasValueLabel={hasValueLabels}
          hasLabel={(index - initialIndex) % labelStride === 0}
        />
      ))}
    </ChartFrame>
  );
}
