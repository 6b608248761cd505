import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors.js';
import { RADII } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import Icon from './Icon.js';

const DEFAULT_SIZE = 34;

export default function IconBox({ icon, tone = 'primary', size = DEFAULT_SIZE }) {
  const { colors } = useTheme();
  const scale = size / DEFAULT_SIZE;
  const shape = { width: size, height: size, borderRadius: RADII.iconBox * scale };

  return (
    <View style={[styles.box, shape, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon name={icon} size={18 * scale} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
