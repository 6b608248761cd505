import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak a non-empty `message` whenever it, or `repeatKey`, changes. */
export function useAnnouncement(message, repeatKey) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, repeatKey]);
}
