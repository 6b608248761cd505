import { View } from 'react-native';
import OptionRow from '../common/OptionRow.js';
import RowGroup from '../common/RowGroup.js';
import FieldFrame, { useFormField } from './FieldFrame.js';

/** A few `options` of OptionSheet, all in view with their descriptions. */
export default function RadioField({ name, label, options }) {
  const { value, error, setValue } = useFormField(name);

  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              option={option}
              isChecked={option.value === value}
              onSelect={setValue}
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
