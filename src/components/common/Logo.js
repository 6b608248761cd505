import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';

export default function Logo() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={56} height={56} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={14} fill={colors.primary} />
      <Rect x={16} y={12} width={5} height={32} rx={2.5} fill={colors.onPrimary} />
      <Path d="M24 14h13l6 6-6 6H24z" fill={colors.onPrimary} />
      <Path d="M24 29h8.5l4.5 4.5-4.5 4.5H24z" fill={colors.onPrimary} opacity={0.6} />
    </Svg>
  );
}
