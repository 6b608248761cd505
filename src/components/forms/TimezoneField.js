import { formatTimezone } from '../../utils/dateFormat.js';
import { useFormField } from './FieldFrame.js';
import PickerField from './PickerField.js';

// Keeps the list of zones off the start-up path.
function LazyTimezoneSheet(props) {
  const TimezoneSheet = require('./TimezoneSheet.js').default;
  return <TimezoneSheet {...props} />;
}

export default function TimezoneField({ hint }) {
  const { value, error, setValue } = useFormField('timezone');

  return (
    <PickerField
      label="Time zone"
      hint={hint}
      error={error}
      valueText={formatTimezone(value)}
      renderSheet={(closeSheet) => (
        <LazyTimezoneSheet value={value} onSelect={setValue} onClose={closeSheet} />
      )}
    />
  );
}
