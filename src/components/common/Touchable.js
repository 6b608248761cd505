import { Pressable, StyleSheet } from 'react-native';
import { setLastPressedElement } from '../../utils/accessibilityFocus.js';

/** The base of every control: a Pressable with a role, a pressed state and a disabled state. `onPress` gets no argument. */
export default function Touchable({ role = 'button', disabled, onPress, style, ...props }) {
  function handlePress(event) {
    setLastPressedElement(event?.currentTarget);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
