import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { SPACING } from '../../theme/metrics.js';

/** Gives each child an equal column. A phone stacks them if `isStackedOnPhone` or its text is large. */
export default function Columns({ isStackedOnPhone, children }) {
  const { isTablet, hasLargeText } = useLayoutClass();
  const isRow = isTablet || !(isStackedOnPhone || hasLargeText);

  return (
    <View style={[styles.container, isRow && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.container, isRow && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
