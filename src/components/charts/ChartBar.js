import { Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';
import ChartLabel from './ChartLabel.js';

export const BACKGROUND_BAR_OPACITY = 0.3;
const CORNER_RADIUS = 5;

/** One bar of a BarChart, centered on `x`. A negative value has no height. */
export default function ChartBar({ bar, x, width, getY, hasValueLabel, hasLabel }) {
  const { colors } = useTheme();
  const baselineY = getY(0);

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
      <Rect
        {...getShape(bar.backgroundValue)}
        fill={colors.primary}
        fillOpacity={BACKGROUND_BAR_OPACITY}
      />
      <Rect {...getShape(bar.value)} fill={colors.primary} />
      {hasValueLabel && (
        <ChartLabel
          x={x}
          y={getY(Math.max(bar.value, bar.backgroundValue, 0)) - 6}
          text={bar.valueLabel}
        />
      )}
      {hasLabel && <ChartLabel x={x} y={baselineY + 17} text={bar.label} />}
      {bar.isCurrent && <ChartLabel x={x} y={baselineY + 30} color="text" isBold text="Today" />}
    </>
  );
}
