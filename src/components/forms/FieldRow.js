import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';

const MIN_FIELD_WIDTH = 158;

/** Puts its fields side by side, or one below the other where a date or an amount would not fit. */
export default function FieldRow({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={[styles.field, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: SPACING.gutter },
  field: { flexGrow: 1, flexShrink: 1 },
});
