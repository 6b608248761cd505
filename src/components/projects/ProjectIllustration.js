import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme.js';

const LINE_PATH = 'M27 68h15l14 4 15 9h28l14 5 14-3 14 11 14 7';

export default function ProjectIllustration() {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={240} height={164} viewBox="0 0 240 164">
      <G transform="rotate(-3 120 82)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect
          x={10}
          y={13}
          width={220}
          height={138}
          rx={16}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Rect x={25} y={34} width={162} height={8} rx={4} fill={colors.surfaceMuted} />
        <Circle cx={205} cy={38} r={8} fill={colors.success} />
        <Path d="M201.5 38l2.5 3 4.5-6" stroke={colors.onPrimary} strokeWidth={1.5} />
        <Path d={`${LINE_PATH}v31H27z`} fill={colors.primaryTint} />
        <Path d="M27 68l183 64" stroke={colors.textSecondary} strokeDasharray="3 4" />
        <Path d={LINE_PATH} stroke={colors.primary} strokeWidth={2.5} />
        <Circle
          cx={155}
          cy={101}
          r={5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </G>
    </Svg>
  );
}
