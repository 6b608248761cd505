import { StyleSheet, View } from 'react-native';
import { COMMON_ESTIMATES } from '../../config/backlog.js';
import { SPACING } from '../../theme/metrics.js';
import FilterChips from '../common/FilterChips.js';
import { useFormField } from '../forms/FieldFrame.js';
import NumericField from '../forms/NumericField.js';

const ESTIMATE_OPTIONS = COMMON_ESTIMATES.map((value) => ({ value, label: String(value) }));

export default function PointsField() {
  const { value, setValue } = useFormField('points');
  return (
    <View style={styles.field}>
      <NumericField name="points" label="Points" />
      <FilterChips
        label="Common estimates"
        options={ESTIMATE_OPTIONS}
        value={value}
        onChange={setValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.gap } });
