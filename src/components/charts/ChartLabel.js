import { Text } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';
import { FONTS } from '../../theme/typography.js';

/** Text inside a chart. `y` is its baseline, and `color` names a theme color. */
export default function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textSecondary',
  isBold,
}) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={isBold ? FONTS.semibold : FONTS.regular}
      fontSize={11}
    >
      {text}
    </Text>
  );
}
