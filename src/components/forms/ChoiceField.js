import { StyleSheet, View } from 'react-native';
import Chip from '../common/Chip.js';
import FieldFrame, { useFormField } from './FieldFrame.js';

/** A few `options` of `{ value, label }`, all in view. */
export default function ChoiceField({ name, label, hint, options }) {
  const { value, error, setValue } = useFormField(name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
