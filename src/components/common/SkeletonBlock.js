import { View } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';

export default function SkeletonBlock({ width, height, radius = RADII.card, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}
