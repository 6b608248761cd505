import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useRouteState } from '../../hooks/useRouteState.js';
import Columns from '../common/Columns.js';
import SegmentedControl from '../common/SegmentedControl.js';
import CategoryTotalsCard from './CategoryTotalsCard.js';
import MonthlySpendCard from './MonthlySpendCard.js';

const VIEW_OPTIONS = [
  { value: 'months', label: 'Months' },
  { value: 'categories', label: 'Categories' },
];

/** Spend by month and by category: side by side on a tablet, one at a time on a phone. */
export default function SpendBreakdown({ summary, currentDate }) {
  const { isTablet } = useLayoutClass();
  const [view, setView] = useRouteState('view', 'months');
  const monthsCard = (
    <MonthlySpendCard
      summary={summary}
      currentDate={currentDate}
      chartHeight={isTablet ? 226 : 170}
    />
  );
  const categoriesCard = <CategoryTotalsCard summary={summary} />;

  if (isTablet) {
    return (
      <Columns>
        {monthsCard}
        {categoriesCard}
      </Columns>
    );
  }
  return (
    <>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'categories' ? categoriesCard : monthsCard}
    </>
  );
}
