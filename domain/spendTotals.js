import { calculateProjectForecast } from './budget.js';
import { addCalendarMonths, countDaysBetween, getCalendarMonth } from './calendar.js';
import { clampNumber } from './numbers.js';

const MAX_MONTH_DISTANCE = 18;

function listMonths({ project, summary, currentDate }) {
  const spendMonths = Object.keys(summary.spentByMonth).filter(
    (month) => summary.spentByMonth[month] !== 0,
  );
  const knownMonths = [project.startDate, project.endDate]
    .map(getCalendarMonth)
    .concat(spendMonths)
    .sort();
  const firstMonth = knownMonths[0];
  const lastMonth = knownMonths.at(-1);
  // The median of the three is the current month, clamped to the range.
  const [, centerMonth] = [firstMonth, getCalendarMonth(currentDate), lastMonth].sort();

  const nearbyMonths = Array.from({ length: 2 * MAX_MONTH_DISTANCE + 1 }, (_, index) =>
    addCalendarMonths(centerMonth, index - MAX_MONTH_DISTANCE),
  );
  return nearbyMonths.filter((month) => month >= firstMonth && month <= lastMonth);
}

/**
 * Returns `{ month, spentMinor, projectedMinor }` for the months of the project and of any spend
 * outside it, at most 18 on each side of the current one. The unspent part of the forecast is
 * spread evenly over the project's days after `currentDate`.
 */
export function calculateMonthlySpend({ project, summary, currentDate }) {
  const { forecastMinor } = calculateProjectForecast({ project, summary, currentDate });
  const unspentMinor = forecastMinor - summary.spentMinor;
  const remainingDays = Math.max(countDaysBetween(currentDate, project.endDate), 1);

  // Rounding the running total makes the months add up to the forecast exactly.
  function calculateProjectionBefore(month) {
    const dayCount = clampNumber(
      countDaysBetween(currentDate, `${month}-01`) - 1,
      0,
      remainingDays,
    );
    return Math.round((unspentMinor * dayCount) / remainingDays);
  }

  return listMonths({ project, summary, currentDate }).map((month) => ({
    month,
    spentMinor: summary.spentByMonth[month] ?? 0,
    projectedMinor:
      calculateProjectionBefore(addCalendarMonths(month, 1)) - calculateProjectionBefore(month),
  }));
}

/** Returns `{ category, spentMinor }` for each category with a non-zero total, largest first. */
export function listCategoryTotals(summary) {
  return Object.entries(summary.spentByCategory)
    .map(([category, spentMinor]) => ({ category, spentMinor }))
    .filter(({ spentMinor }) => spentMinor !== 0)
    .sort((first, second) => second.spentMinor - first.spentMinor);
}
