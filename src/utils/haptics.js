import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playSelectionHaptic() {
  selectionAsync();
}

export function playLongPressHaptic() {
  impactAsync(ImpactFeedbackStyle.Medium);
}

export function playDecisionHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}
