import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsInForeground } from './useIsInForeground.js';
import { useScreenFrame } from './useScreenFrame.js';

/** A list pane stays visible while its detail has the focus, so it follows its tab. */
export function useIsScreenVisible() {
  const screenNavigation = useNavigation();
  const navigation =
    useScreenFrame().pane === 'list' ? screenNavigation.getParent() : screenNavigation;
  const subscribeToFocus = useCallback(
    (onChange) => {
      const unsubscribeFunctions = ['focus', 'blur'].map((type) =>
        navigation.addListener(type, onChange),
      );
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, navigation.isFocused);
  return useIsInForeground() && isFocused;
}
