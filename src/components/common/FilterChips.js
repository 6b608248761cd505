import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { SPACING } from '../../theme/metrics.js';
import Chip from './Chip.js';

function formatLabel({ label, count }) {
  return Number.isFinite(count) ? `${label} ${count.toLocaleString('en-US')}` : label;
}

/** Centers a chip, unless it is in view without scrolling or not yet measured. */
function calculateScrollOffset(chipLayout, rowWidth) {
  if (!chipLayout || !rowWidth || chipLayout.x + chipLayout.width <= rowWidth) return 0;
  return chipLayout.x - (rowWidth - chipLayout.width) / 2;
}

/** A scrolling row of `options`, `{ value, label, count? }`, that keeps the selected one in view. */
export default function FilterChips({ label, options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [width, handleLayout] = useMeasuredWidth();
  const [layoutsByValue, setLayoutsByValue] = useState({});
  const scrollOffset = calculateScrollOffset(layoutsByValue[value], width);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, scrollOffset, value]);

  function handleChipLayout(chipValue, layout) {
    setLayoutsByValue((layouts) => ({ ...layouts, [chipValue]: layout }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={formatLabel(option)}
          isSelected={option.value === value}
          onLayout={(event) => handleChipLayout(option.value, event.nativeEvent.layout)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SPACING.gutter },
});
