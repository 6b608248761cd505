import { formatEditableMoney, getCurrencySymbol, parseMoney } from '../../../domain/money.js';
import { useServices } from '../../hooks/useServices.js';
import AppText from '../common/AppText.js';
import NumericField from './NumericField.js';

/** Stores the amount in minor units of `currency`. */
export default function MoneyField({ currency, ...fieldProps }) {
  const moneyOptions = { currency, locale: useServices().locale };

  return (
    <NumericField
      inputMode="decimal"
      parseText={(text) => parseMoney(text, moneyOptions)}
      formatValue={(amountMinor) => formatEditableMoney(amountMinor, moneyOptions)}
      leading={<AppText color="textSecondary">{getCurrencySymbol(moneyOptions)}</AppText>}
      {...fieldProps}
    />
  );
}
