import { View } from 'react-native';
import { clampNumber } from '../../../domain/numbers.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';

// Distance from the chart's top edge to the tooltip's bottom edge, so large text grows upward.
const CHART_OVERLAP = 24;

/** Centered on `x` along the chart's top edge, where the finger does not cover it. */
export default function ChartTooltip({ text, x, chartWidth, chartHeight }) {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const translateX = clampNumber(x - width / 2, 0, chartWidth - width);
  const bottom = chartHeight - CHART_OVERLAP;

  return (
    <View
      onLayout={handleLayout}
      style={[styles.tooltip, { bottom, opacity: width > 0 ? 1 : 0, transform: [{ translateX }] }]}
    >
      <AppText variant="badge" color="surface">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.text,
  },
}));
