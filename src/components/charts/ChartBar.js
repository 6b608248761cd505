import { Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';
import ChartLabel from './ChartLabel.js';
import { estimateLabelWidth } from './scales.js';

export const BACKGROUND_BAR_OPACITY = 0.3;
const CORNER_RADIUS = 5;
const VALUE_LABEL_HEIGHT = 16;
const VALUE_LABEL_PADDING = 4;

/** One bar of a BarChart, centered on `x`. A negative value has no height. */
export default function ChartBar({ bar, x, width, slotWidth, getY, hasValueLabel, hasLabel }) {
  const { colors } = useTheme();
  const baselineY = getY(0);
  const topY = getY(Math.max(bar.value, bar.backgroundValue, 0));
  const valueLabelWidth = Math.min(
    estimateLabelWidth([bar.valueLabel]) + 2 * VALUE_LABEL_PADDING,
    slotWidth,
  );

  function getShape(value) {
    const y = getY(Math.max(value, 0));
    return {
      x: x - width / 2,
      y,
      width,
      height: baselineY - y,
      rx: Math.min(CORNER_RADIUS, width / 4),
    };
  }

  return (
    <>
      {/* Hides the gridlines behind the translucent bar. */}
      <Rect {...getShape(bar.backgroundValue)} fill={colors.surface} />
      <Rect
        {...getShape(bar.backgroundValue)}
        fill={colors.primary}
        fillOpacity={BACKGROUND_BAR_OPACITY}
      />
      <Rect {...getShape(bar.value)} fill={colors.primary} />
      {hasValueLabel && (
        <>
          {/* Hides a gridline that would cross the label. */}
          <Rect
            x={x - valueLabelWidth / 2}
            y={topY - VALUE_LABEL_HEIGHT}
            width={valueLabelWidth}
            height={VALUE_LABEL_HEIGHT}
            fill={colors.surface}
          />
          <ChartLabel x={x} y={topY - 6} text={bar.valueLabel} />
        </>
      )}
      {hasLabel && <ChartLabel x={x} y={baselineY + 17} text={bar.label} />}
      {bar.isCurrent && <ChartLabel x={x} y={baselineY + 30} color="text" isBold text="Today" />}
    </>
  );
}
