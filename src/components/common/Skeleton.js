import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../theme/metrics.js';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses its SkeletonBlock children and presents them as one "Loading" element. */
export default function Skeleton({ children, style }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, !isMotionReduced && PULSE_ANIMATION, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.gap } });
