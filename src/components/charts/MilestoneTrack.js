import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { countDaysBetween } from '../../../domain/calendar.js';
import { clampNumber } from '../../../domain/numbers.js';
import { describeMilestoneState } from '../../config/milestones.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { TONES } from '../../theme/colors.js';
import { useTheme } from '../../theme/theme.js';
import DateAxis from './DateAxis.js';
import { createLinearScale } from './scales.js';

const HEIGHT = 44;
const TRACK_Y = 12;
const TRACK_SHAPE = { x: 0, y: TRACK_Y - 3, height: 6, rx: 3 };
const DOT_RADIUS = 7;

/** The project's dates as a line with a dot per milestone. Decorative: the list below has the same data. */
export default function MilestoneTrack({
  project: { startDate, endDate },
  milestones,
  currentDate,
}) {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const dayCount = countDaysBetween(startDate, endDate);
  const getDayX = createLinearScale(dayCount, [DOT_RADIUS, width - DOT_RADIUS]);
  const getX = (date) => getDayX(clampNumber(countDaysBetween(startDate, date), 0, dayCount));
  const currentX = getX(currentDate);
  const isTodayInRange = currentDate >= startDate && currentDate <= endDate;

  return (
    <View aria-hidden onLayout={handleLayout}>
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && (
          <G strokeLinecap="round">
            <Rect {...TRACK_SHAPE} width={getX(endDate)} fill={colors.surfaceMuted} />
            {currentDate >= startDate && (
              <Rect {...TRACK_SHAPE} width={currentX} fill={colors.primary} />
            )}
            {milestones.map((milestone) => (
              <Circle
                key={milestone.id}
                cx={getX(milestone.dueDate)}
                cy={TRACK_Y}
                r={DOT_RADIUS}
                fill={colors[TONES[describeMilestoneState(milestone, currentDate).tone].fill]}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
            {isTodayInRange && (
              <Line
                x1={currentX}
                x2={currentX}
                y1={1}
                y2={2 * TRACK_Y}
                stroke={colors.text}
                strokeWidth={1.5}
              />
            )}
            <DateAxis
              startDate={startDate}
              endDate={endDate}
              marker={isTodayInRange && { label: 'Today', x: currentX }}
              left={0}
              right={width}
              y={HEIGHT - 4}
            />
          </G>
        )}
      </Svg>
    </View>
  );
}
