import { G, Line } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';
import ChartLabel from './ChartLabel.js';
import { estimateLabelWidth } from './scales.js';

const LABEL_GAP = 8;

export function estimateAxisWidth(ticks, formatTick = String) {
  return estimateLabelWidth(ticks.map(formatTick)) + LABEL_GAP + 4;
}

/** A gridline from `left` to `right` for each tick, with its label before it. */
export default function ValueAxis({ ticks, formatTick = String, getY, left, right }) {
  const { colors } = useTheme();
  return ticks.map((tick) => (
    <G key={tick}>
      <Line x1={left} x2={right} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
      <ChartLabel x={left - LABEL_GAP} y={getY(tick) + 4} anchor="end" text={formatTick(tick)} />
    </G>
  ));
}
