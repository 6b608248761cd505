import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({
  icon,
  label,
  size = 24,
  color,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
