import { formatEditableMoney, getCurrencySymbol, parseMoney } from '../../../domain/money.js';
import { useServices } from '../../hooks/useServices.js';
import AppText from '../common/AppText.js';
import NumericField from './NumericField.js';

/**
 * Stores the amount in minor units of `currency`. The focused text has no group separators:
 * `120,000` without its last digit would parse as 120.00.
 */
export default function MoneyField({ currency, isSignHidden, ...fieldProps }) {
  const moneyOptions = { currency, locale: useServices().locale };

  function formatAmount(amountMinor, { isFocused }) {
    const displayedMinor = isSignHidden ? Math.abs(amountMinor) : amountMinor;
    return formatEditableMoney(displayedMinor, { ...moneyOptions, isGrouped: !isFocused });
  }

  return (
    <NumericField
      inputMode="decimal"
      parseText={(text) => parseMoney(text, moneyOptions)}
      formatValue={formatAmount}
      leading={<AppText color="textSecondary">{getCurrencySymbol(moneyOptions)}</AppText>}
      {...fieldProps}
    />
  );
}
