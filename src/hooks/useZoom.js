import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampTransform, INITIAL_TRANSFORM, panTransform, zoomTransform } from '../utils/zoom.js';

const ANIMATION_CONFIG = { duration: 180 };
const VIEWPORT_CENTER = { x: 0, y: 0 };

/** Pinch, pan and double-tap within `bounds`. `scale` changes when a gesture ends, not on each frame. */
export function useZoom(bounds) {
  const transform = useSharedValue(INITIAL_TRANSFORM);
  const [scale, setScale] = useState(INITIAL_TRANSFORM.scale);

  function getFocalPoint(x, y) {
    'worklet';
    return { x: x - bounds.viewport.width / 2, y: y - bounds.viewport.height / 2 };
  }

  function animateTransform(target) {
    'worklet';
    transform.set(withTiming(target, ANIMATION_CONFIG));
    scheduleOnRN(setScale, target.scale);
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focalPoint = getFocalPoint(focalX, focalY);
      transform.set(zoomTransform(current, current.scale * scaleChange, focalPoint, bounds));
    })
    .onEnd(() => scheduleOnRN(setScale, transform.get().scale));

  // Disabled while the image fits, which leaves the swipe to the navigator's back gesture.
  const panGesture = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, bounds));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const current = transform.get();
      const targetScale = current.scale > 1 ? 1 : bounds.doubleTapScale;
      animateTransform(zoomTransform(current, targetScale, getFocalPoint(x, y), bounds));
    });

  const animatedStyle = useAnimatedStyle(() => {
    // Rotation changes the bounds without a gesture.
    const current = clampTransform(transform.get(), bounds);
    return {
      transform: [{ translateX: current.x }, { translateY: current.y }, { scale: current.scale }],
    };
  });

  return {
    scale,
    animatedStyle,
    gesture: Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture),
    zoomToScale: (targetScale) =>
      animateTransform(zoomTransform(transform.get(), targetScale, VIEWPORT_CENTER, bounds)),
    panByDelta: (delta) => animateTransform(panTransform(transform.get(), delta, bounds)),
  };
}
