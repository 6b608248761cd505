import currencies from 'currency-codes/data.js';
import { useFormikContext } from 'formik';
import { getFractionDigits } from '../../../domain/money.js';
import { resolveKeyPrefix } from '../../../domain/project.js';
import DateField from '../forms/DateField.js';
import FieldRow from '../forms/FieldRow.js';
import MoneyField from '../forms/MoneyField.js';
import SelectField from '../forms/SelectField.js';
import TextField from '../forms/TextField.js';
import TimezoneField from '../forms/TimezoneField.js';

// ISO 4217 lists metals and test codes under countries named "Zz…", and accounting units with 4 digits.
const CURRENCY_OPTIONS = currencies
  .filter(({ countries, digits }) => !countries[0].startsWith('Zz') && digits <= 3)
  .map(({ code, currency, countries }) => ({
    value: code,
    label: code,
    description: currency,
    keywords: countries.join(' '),
  }));

export default function ProjectFields({ isNew, isCurrencyLocked }) {
  const { values, setValues } = useFormikContext();
  const keyPrefix = resolveKeyPrefix(values).toUpperCase();

  // Keeps the budget's figure when the new currency has another number of decimals.
  function handleCurrencySelect(currency) {
    const scale = 10 ** (getFractionDigits(currency) - getFractionDigits(values.currency));
    setValues({
      ...values,
      currency,
      budgetTotalMinor: values.budgetTotalMinor && Math.round(values.budgetTotalMinor * scale),
    });
  }

  return (
    <>
      <TextField name="name" label="Name" nextFieldName="description" autoFocus={isNew} />
      <TextField name="description" label="Description" placeholder="Optional" multiline />
      <FieldRow>
        <DateField name="startDate" label="Start date" />
        <DateField name="endDate" label="End date" minDate={values.startDate} />
      </FieldRow>
      <FieldRow>
        <MoneyField name="budgetTotalMinor" label="Budget" currency={values.currency} />
        <SelectField
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          isDisabled={isCurrencyLocked}
          hint={isCurrencyLocked && 'Fixed once there is spend.'}
          onSelect={handleCurrencySelect}
        />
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
