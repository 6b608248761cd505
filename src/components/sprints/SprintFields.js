import { useFormikContext } from 'formik';
import DateField from '../forms/DateField.js';
import FieldRow from '../forms/FieldRow.js';
import TextField from '../forms/TextField.js';

export default function SprintFields({ status }) {
  const { startDate } = useFormikContext().values;
  return (
    <>
      <TextField name="name" label="Name" isWrapping nextFieldName="goal" />
      <TextField name="goal" label="Goal" placeholder="Optional" multiline />
      <FieldRow>
        <DateField name="startDate" label="Start date" isDisabled={status !== 'planned'} />
        <DateField
          name="endDate"
          label="End date"
          minDate={startDate}
          isDisabled={status === 'closed'}
        />
      </FieldRow>
    </>
  );
}
