import { formatMoney } from '../../../domain/money.js';
import { getCategoryDetails } from '../../config/spend.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import { formatShortDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function SpendRow({ entry, onSelect }) {
  const moneyOptions = useMoneyOptions();
  const isRefund = entry.amountMinor < 0;
  const details = [
    formatShortDate(entry.date),
    isRefund && 'Refund',
    entry.isOneTime && 'One-time',
    entry.note,
  ];

  return (
    <ListRow
      title={entry.category}
      subtitle={details.filter(Boolean).join(' · ')}
      // A role with no editor has nowhere else to read the note.
      subtitleLineCount={onSelect ? 2 : 0}
      leading={<IconBox {...getCategoryDetails(entry.category)} />}
      trailing={
        <AppText variant="rowTitle" color={isRefund ? 'successText' : 'text'} isTabular>
          {formatMoney(entry.amountMinor, moneyOptions)}
        </AppText>
      }
      onPress={onSelect && (() => onSelect(entry.id))}
    />
  );
}
