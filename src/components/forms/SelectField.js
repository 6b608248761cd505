import OptionSheet from '../common/OptionSheet.js';
import { useFormField } from './FieldFrame.js';
import PickerField from './PickerField.js';

/** `options` are those of OptionSheet. `onSelect` replaces the default of storing the chosen value. */
export default function SelectField({ name, label, options, onSelect, ...pickerProps }) {
  const { value, error, setValue } = useFormField(name);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <PickerField
      label={label}
      error={error}
      valueText={selectedOption?.label}
      leading={selectedOption?.leading}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onSelect ?? setValue}
          onClose={closeSheet}
        />
      )}
      {...pickerProps}
    />
  );
}
