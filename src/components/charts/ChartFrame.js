import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { clampNumber } from '../../../domain/numbers.js';
import { useTheme } from '../../theme/theme.js';
import ChartTooltip from './ChartTooltip.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const PAN_THRESHOLD = 10;

function findNearestIndex(dataPoints, x) {
  const distances = dataPoints.map((dataPoint) => Math.abs(dataPoint.x - x));
  return distances.indexOf(Math.min(...distances));
}

/**
 * The SVG canvas of a chart. `dataPoints` are `{ x, description }`: a finger shows the nearest one,
 * and a screen reader speaks `summary`, then steps through them from `initialIndex`.
 */
export default function ChartFrame({
  summary,
  dataPoints,
  initialIndex,
  width,
  height,
  baselineY,
  onLayout,
  children,
}) {
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedPoint = dataPoints[selectedIndex];
  const spokenIndex = selectedPoint ? selectedIndex : initialIndex;
  const lastIndex = dataPoints.length - 1;

  function handleTouch({ x }) {
    setSelectedIndex(findNearestIndex(dataPoints, x));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const step = actionName === 'increment' ? 1 : -1;
    setSelectedIndex(clampNumber(spokenIndex + step, 0, lastIndex));
  }

  // A vertical drag fails the gesture, so the screen still scrolls.
  const panGesture = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => setSelectedIndex(null));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={spokenIndex}
        aria-valuetext={dataPoints[spokenIndex].description}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
      >
        <Svg aria-hidden width="100%" height={height}>
          {selectedPoint && (
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={0}
              y2={baselineY}
              stroke={colors.text}
            />
          )}
          {width > 0 && children}
        </Svg>
        {selectedPoint && (
          <ChartTooltip
            text={selectedPoint.description}
            x={selectedPoint.x}
            chartWidth={width}
            chartHeight={height}
          />
        )}
      </View>
    </GestureDetector>
  );
}
