import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';

function buildLinePath(points) {
  return points.map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** The ideal line, the remaining points and today's dot. `getX` takes a day index, `getY` points. */
export default function BurndownLines({ burndown: { days, currentIndex }, getX, getY }) {
  const { colors } = useTheme();
  const idealPoints = days.map((day, index) => [getX(index), getY(day.idealPoints)]);
  const remainingPoints = days
    .slice(0, currentIndex + 1)
    .map((day, index) => [getX(index), getY(day.remainingPoints)]);
  const remainingPath = buildLinePath(remainingPoints);
  const [currentX, currentY] = remainingPoints.at(-1);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={`${remainingPath}V${getY(0)}H${getX(0)}z`}
        fill={colors.primary}
        fillOpacity={0.12}
      />
      <Path d={buildLinePath(idealPoints)} stroke={colors.textSecondary} strokeDasharray="3 4" />
      <Path d={remainingPath} stroke={colors.primary} strokeWidth={2.5} />
      <Circle
        cx={currentX}
        cy={currentY}
        r={5}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </G>
  );
}
