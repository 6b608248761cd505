import CardSwitcher from '../common/CardSwitcher.js';
import CategoryTotalsCard from './CategoryTotalsCard.js';
import MonthlySpendCard from './MonthlySpendCard.js';

export default function SpendBreakdown({ summary, currentDate }) {
  const monthsCard = <MonthlySpendCard summary={summary} currentDate={currentDate} />;
  const categoriesCard = <CategoryTotalsCard summary={summary} />;

  return (
    <CardSwitcher
      views={[
        { value: 'months', label: 'By month', card: monthsCard },
        { value: 'categories', label: 'By category', card: categoriesCard },
      ]}
    />
  );
}
