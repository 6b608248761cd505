import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH, TWO_PANE_MIN_WIDTH } from '../theme/metrics.js';

export function useLayoutClass() {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: width >= TABLET_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH && width > height,
  };
}
