import { useState } from 'react';
import { parseMoney } from '../../../domain/money.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import RowGroup from '../common/RowGroup.js';
import SwitchRow from '../common/SwitchRow.js';
import { useFormField } from '../forms/FieldFrame.js';
import MoneyField from '../forms/MoneyField.js';

/** The amount and its Refund switch, which sets the sign: a phone's decimal keypad has no minus key. */
export default function AmountFields({ autoFocus }) {
  const moneyOptions = useMoneyOptions();
  const { value: amountMinor, setValue: setAmountMinor } = useFormField('amountMinor');
  const [isRefundSelected, setIsRefundSelected] = useState(amountMinor < 0);

  function parseAmount(text) {
    const parsedMinor = parseMoney(text, moneyOptions);
    return isRefundSelected && parsedMinor > 0 ? -parsedMinor : parsedMinor;
  }

  function handleRefundChange(isRefund) {
    setIsRefundSelected(isRefund);
    if (amountMinor) setAmountMinor(-amountMinor);
  }

  return (
    <>
      <MoneyField
        name="amountMinor"
        label="Amount"
        currency={moneyOptions.currency}
        autoFocus={autoFocus}
        parseText={parseAmount}
        isSignHidden
      />
      <RowGroup>
        <SwitchRow
          title="Refund"
          subtitle="Money that came back. It lowers the total."
          value={isRefundSelected || amountMinor < 0}
          onChange={handleRefundChange}
        />
      </RowGroup>
    </>
  );
}
