import { getCalendarMonth } from '../../../domain/calendar.js';
import { formatRoundedMoney } from '../../../domain/money.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import { formatCalendarDate } from '../../utils/dateFormat.js';
import CardList from '../common/CardList.js';
import NoSpend from './NoSpend.js';
import SpendRow from './SpendRow.js';

function formatMonth(month, currentDate) {
  const isCurrentYear = month.slice(0, 4) === currentDate.slice(0, 4);
  return formatCalendarDate(
    month,
    isCurrentYear ? { month: 'long' } : { month: 'long', year: 'numeric' },
  );
}

/** The spend entries by month. `onEdit(spendId)` is absent for a role that cannot edit spend. */
export default function SpendList({ spendResult, summary, currentDate, header, onEdit, onExport }) {
  const moneyOptions = useMoneyOptions();
  const entries = spendResult.data ?? [];
  const months = new Set(entries.map(({ date }) => getCalendarMonth(date)));

  function buildMonthSection(month, index) {
    // The total comes from the summary, because the loaded page can end within the month.
    const totalText = formatRoundedMoney(summary.spentByMonth[month] ?? 0, moneyOptions);
    return {
      key: month,
      title: `${formatMonth(month, currentDate)} · ${totalText}`,
      actionLabel: 'Export',
      onAction: index === 0 ? onExport : undefined,
      items: entries.filter(({ date }) => date.startsWith(month)),
    };
  }

  return (
    <CardList
      isWide
      queryResult={spendResult}
      sections={[...months].map(buildMonthSection)}
      header={header}
      renderItem={(entry) => <SpendRow entry={entry} onSelect={onEdit} />}
      emptyState={<NoSpend onAddSpend={onEdit} />}
    />
  );
}
