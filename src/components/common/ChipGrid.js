import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import Chip from './Chip.js';

/** Picks one of a few dozen short `options`, `{ value, label }`, in columns. */
export default function ChipGrid({ label, options, value, onChange }) {
  const minWidth = useLayoutClass().hasLargeText ? '50%' : '25%';

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.value} style={[styles.cell, { minWidth }]}>
          <Chip
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING },
});
