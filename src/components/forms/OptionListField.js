import { View } from 'react-native';
import OptionRow from '../common/OptionRow.js';
import RowGroup from '../common/RowGroup.js';
import FieldFrame, { useFormField } from './FieldFrame.js';

/** A few of OptionSheet's `options` as rows, all in view. */
export default function OptionListField({ name, label, options }) {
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
