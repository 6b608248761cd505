import { useFormikContext } from 'formik';
import { resolveKeyPrefix } from '../../../domain/project.js';
import DateField from '../forms/DateField.js';
import FieldRow from '../forms/FieldRow.js';
import MoneyField from '../forms/MoneyField.js';
import TextField from '../forms/TextField.js';
import TimezoneField from '../forms/TimezoneField.js';
import CurrencyField from './CurrencyField.js';

export default function ProjectFields({ isNew, isCurrencyLocked }) {
  const { values } = useFormikContext();
  const keyPrefix = resolveKeyPrefix(values).toUpperCase();

  return (
    <>
      <TextField
        name="name"
        label="Name"
        isWrapping
        nextFieldName="description"
        autoFocus={isNew}
      />
      <TextField name="description" label="Description" placeholder="Optional" multiline />
      <FieldRow>
        <DateField name="startDate" label="Start date" />
        <DateField name="endDate" label="End date" minDate={values.startDate} />
      </FieldRow>
      <FieldRow>
        <MoneyField name="budgetTotalMinor" label="Budget" currency={values.currency} />
        <CurrencyField isLocked={isCurrencyLocked} />
      </FieldRow>
      <TimezoneField hint="Decides when a day ends for the whole team." />
      <TextField
        name="keyPrefix"
        label="Item key"
        placeholder={keyPrefix}
        hint={`Backlog items are numbered ${keyPrefix}-1, ${keyPrefix}-2 and so on.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
