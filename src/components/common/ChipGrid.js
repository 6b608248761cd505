import { StyleSheet, View } from 'react-native';
import Chip from './Chip.js';

/** Picks one of a few dozen short `options`, `{ value, label }`, in four columns. */
export default function ChipGrid({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.value} style={styles.cell}>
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
  cell: { minWidth: '25%', paddingHorizontal: CELL_PADDING },
});
