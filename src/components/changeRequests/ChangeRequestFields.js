import { Platform } from 'react-native';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import FieldRow from '../forms/FieldRow.js';
import MoneyField from '../forms/MoneyField.js';
import NumericField from '../forms/NumericField.js';
import TextField from '../forms/TextField.js';

// The number pads of iOS have no minus key, and `inputMode` would override `keyboardType`.
const SIGNED_NUMBER_KEYBOARD = {
  inputMode: undefined,
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
};

export default function ChangeRequestFields() {
  const { currency } = useCurrentProject();

  return (
    <>
      <TextField
        name="title"
        label="Title"
        placeholder="What should change?"
        isWrapping
        nextFieldName="description"
      />
      <TextField
        name="description"
        label="Description"
        placeholder="Why is it worth doing?"
        multiline
      />
      <FieldRow>
        <MoneyField
          name="costMinor"
          label="Cost"
          placeholder="Optional"
          hint="A one-time amount. Use a minus for a saving."
          currency={currency}
          nextFieldName="scheduleDays"
          {...SIGNED_NUMBER_KEYBOARD}
        />
        <NumericField
          name="scheduleDays"
          label="Extra days"
          placeholder="Optional"
          hint="Use a minus for days saved."
          {...SIGNED_NUMBER_KEYBOARD}
        />
      </FieldRow>
    </>
  );
}
