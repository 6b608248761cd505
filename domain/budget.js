import { countDaysBetween } from './calendar.js';
import { clampNumber } from './numbers.js';

function getForecastStatus(forecastMinor, budgetTotalMinor) {
  if (forecastMinor > budgetTotalMinor) return 'red';
  // Compares integers, so that exactly 90% is green.
  if (forecastMinor * 10 > budgetTotalMinor * 9) return 'amber';
  return 'green';
}

/**
 * Extrapolates spend over the project's days, counted inclusively. `oneTimeSpentMinor` is the part
 * of `spentMinor` that is added without extrapolation. Before the start, the forecast is the spend.
 */
export function calculateBudgetForecast({
  spentMinor,
  oneTimeSpentMinor = 0,
  budgetTotalMinor,
  startDate,
  endDate,
  currentDate,
}) {
  const totalDays = countDaysBetween(startDate, endDate) + 1;
  const elapsedDays = clampNumber(countDaysBetween(startDate, currentDate) + 1, 0, totalDays);
  const recurringMinor = spentMinor - oneTimeSpentMinor;
  const forecastMinor =
    elapsedDays === 0
      ? spentMinor
      : Math.round((recurringMinor * totalDays) / elapsedDays) + oneTimeSpentMinor;

  return {
    forecastMinor,
    status: getForecastStatus(forecastMinor, budgetTotalMinor),
    elapsedDays,
    totalDays,
  };
}

export function calculateProjectForecast({ project, summary, currentDate }) {
  const { budgetTotalMinor, startDate, endDate } = project;
  const { spentMinor, oneTimeSpentMinor } = summary;
  return calculateBudgetForecast({
    spentMinor,
    oneTimeSpentMinor,
    budgetTotalMinor,
    startDate,
    endDate,
    currentDate,
  });
}
