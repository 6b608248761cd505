import { useWindowDimensions } from 'react-native';
import {
  LARGE_TEXT_MIN_SCALE,
  REGULAR_PHONE_MIN_WIDTH,
  TABLET_MIN_WIDTH,
  TWO_PANE_MIN_WIDTH,
} from '../theme/metrics.js';

export function useLayoutClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < REGULAR_PHONE_MIN_WIDTH,
    isTablet: width >= TABLET_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH && width > height,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
