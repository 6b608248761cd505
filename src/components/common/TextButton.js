import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function TextButton({
  label,
  variant = 'label',
  color = 'primaryText',
  onPress,
  style,
  ...props
}) {
  return (
    <Touchable onPress={onPress} style={[styles.button, style]} {...props}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
