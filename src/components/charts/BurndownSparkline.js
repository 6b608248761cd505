import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import BurndownLines from './BurndownLines.js';
import { createLinearScale } from './scales.js';

const HEIGHT = 66;
const PADDING = 6;

/** Decorative: the card that holds it states the figures. */
export default function BurndownSparkline({ burndown, style }) {
  const [width, handleLayout] = useMeasuredWidth();

  return (
    <View aria-hidden onLayout={handleLayout} style={style}>
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && (
          <BurndownLines
            burndown={burndown}
            getX={createLinearScale(burndown.days.length - 1, [PADDING, width - PADDING])}
            getY={createLinearScale(burndown.maxPoints, [HEIGHT - PADDING, PADDING])}
          />
        )}
      </Svg>
    </View>
  );
}
