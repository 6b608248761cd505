import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DASHBOARD_MAX_WIDTH,
  LIST_PANE_WIDTH,
  READING_MAX_WIDTH,
  SPACING,
} from '../theme/metrics.js';
import { useScreenFrame } from './useScreenFrame.js';

/** Returns the safe-area inset below the screen. A tab bar covers it when there is one. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useScreenFrame().hasTabBar ? 0 : bottom;
}

/** Returns the padding that centers scrolling content at reading width, or at dashboard width. */
export function useContentInsets({ isWide = false } = {}) {
  const { width } = useWindowDimensions();
  const { pane } = useScreenFrame();
  const paneWidth = { single: width, list: LIST_PANE_WIDTH, detail: width - LIST_PANE_WIDTH }[pane];
  const maxWidth = isWide ? DASHBOARD_MAX_WIDTH : READING_MAX_WIDTH;

  return {
    paddingTop: 4,
    paddingHorizontal: Math.max((paneWidth - maxWidth) / 2, SPACING.gutter),
    paddingBottom: SPACING.gutter + useBottomInset(),
  };
}
