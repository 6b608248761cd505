import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADII } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', text: 'text' },
  danger: { background: 'danger', border: 'danger', text: 'onPrimary' },
  dangerSecondary: { background: 'surface', border: 'border', text: 'dangerText' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
      <AppText variant="rowTitle" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
