import { formatFullDate } from '../../utils/dateFormat.js';
import DateSheet from './DateSheet.js';
import { useFormField } from './FieldFrame.js';
import PickerField from './PickerField.js';

/** Stores a `YYYY-MM-DD` string. */
export default function DateField({ name, label, minDate, maxDate, ...pickerProps }) {
  const { value, error, setValue } = useFormField(name);

  return (
    <PickerField
      label={label}
      error={error}
      icon="calendar-outline"
      valueText={value ? formatFullDate(value) : undefined}
      renderSheet={(closeSheet) => (
        <DateSheet
          title={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={setValue}
          onClose={closeSheet}
        />
      )}
      {...pickerProps}
    />
  );
}
