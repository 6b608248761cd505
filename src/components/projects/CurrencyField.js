import currencies from 'currency-codes/data.js';
import { useFormikContext } from 'formik';
import { getFractionDigits } from '../../../domain/money.js';
import SelectField from '../forms/SelectField.js';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'INR', 'JPY', 'CAD', 'AUD'];

function getSortIndex({ code }) {
  return COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
}

// ISO 4217 lists metals and test codes under countries named "Zz…", and accounting units with 4 digits.
const CURRENCY_OPTIONS = currencies
  .filter(({ countries, digits }) => !countries[0].startsWith('Zz') && digits <= 3)
  .sort((first, second) => getSortIndex(first) - getSortIndex(second))
  .map(({ code, currency, countries }) => ({
    value: code,
    label: code,
    description: currency,
    keywords: countries.join(' '),
  }));

export default function CurrencyField({ isLocked }) {
  const { values, setValues } = useFormikContext();

  // Keeps the budget's figure when the new currency has another number of decimals.
  function handleSelect(currency) {
    const scale = 10 ** (getFractionDigits(currency) - getFractionDigits(values.currency));
    setValues({
      ...values,
      currency,
      budgetTotalMinor: values.budgetTotalMinor && Math.round(values.budgetTotalMinor * scale),
    });
  }

  return (
    <SelectField
      name="currency"
      label="Currency"
      options={CURRENCY_OPTIONS}
      isDisabled={isLocked}
      hint={isLocked && 'Fixed once there is spend.'}
      onSelect={handleSelect}
    />
  );
}
