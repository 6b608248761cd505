import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import Chip from './Chip.js';

/** A scrolling row of `options`: `{ value, label, count? }`. */
export default function FilterChips({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={
            Number.isFinite(option.count)
              ? `${option.label} ${option.count.toLocaleString('en-US')}`
              : option.label
          }
          isSelected={option.value === value}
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
