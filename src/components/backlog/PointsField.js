import { StyleSheet, View } from 'react-native';
import { COMMON_ESTIMATES } from '../../config/backlog.js';
import Chip from '../common/Chip.js';
import { useFormField } from '../forms/FieldFrame.js';
import NumericField from '../forms/NumericField.js';

export default function PointsField() {
  const { value, setValue } = useFormField('points');
  return (
    <View style={styles.field}>
      <NumericField name="points" label="Points" />
      <View role="radiogroup" aria-label="Common estimates" style={styles.chips}>
        {COMMON_ESTIMATES.map((points) => (
          <Chip
            key={points}
            label={String(points)}
            isSelected={points === value}
            onPress={() => setValue(points)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // This gap fits the six chips on a 320-point screen.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, marginBottom: -4 },
});
