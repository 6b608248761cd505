import { AccessibilityInfo } from 'react-native';

let lastPressedElement = null;

export function setLastPressedElement(element) {
  lastPressedElement = element;
}

export function getLastPressedElement() {
  return lastPressedElement;
}

/** Moves the screen reader's focus to a host element, if it is still mounted. */
export function focusElement(element) {
  if (element?.isConnected) AccessibilityInfo.sendAccessibilityEvent?.(element, 'focus');
}
