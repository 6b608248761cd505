import { formatFullDate } from '../../utils/dateFormat.js';
import { useFormField } from './FieldFrame.js';
import PickerField from './PickerField.js';

// Keeps the calendar library off the start-up path.
function LazyDateSheet(props) {
  const DateSheet = require('./DateSheet.js').default;
  return <DateSheet {...props} />;
}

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
        <LazyDateSheet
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
