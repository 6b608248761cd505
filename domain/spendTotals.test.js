import fc from 'fast-check';
import { calculateProjectForecast } from './budget.js';
import { addCalendarDays } from './calendar.js';
import { sumNumbers } from './collections.js';
import { calculateMonthlySpend, listCategoryTotals } from './spendTotals.js';

const project = { startDate: '2027-01-01', endDate: '2027-04-10', budgetTotalMinor: 1_000_000 };

function createSummary(spentByMonth) {
  return { spentByMonth, spentMinor: sumNumbers(Object.values(spentByMonth)) };
}

function listMonths(options) {
  const totals = calculateMonthlySpend({
    project,
    summary: createSummary({}),
    currentDate: '2027-02-19',
    ...options,
  });
  return totals.map(({ month }) => month);
}

test('projects the daily rate onto the remaining days of each month', () => {
  const summary = createSummary({ '2027-01': 3000, '2027-02': 2000 });

  expect(calculateMonthlySpend({ project, summary, currentDate: '2027-02-19' })).toEqual([
    { month: '2027-01', spentMinor: 3000, projectedMinor: 0 },
    { month: '2027-02', spentMinor: 2000, projectedMinor: 900 },
    { month: '2027-03', spentMinor: 0, projectedMinor: 3100 },
    { month: '2027-04', spentMinor: 0, projectedMinor: 1000 },
  ]);
});

test('the months reach back to spend before the project’s start', () => {
  const months = listMonths({ summary: createSummary({ '2026-11': 100 }) });

  expect(months.slice(0, 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('a month whose spend was deleted does not extend the range', () => {
  expect(listMonths({ summary: createSummary({ '2026-11': 0 }) })[0]).toBe('2027-01');
});

test('a long project is limited to 18 months on each side of today', () => {
  const months = listMonths({
    project: { ...project, startDate: '1990-01-01', endDate: '2190-01-01' },
  });

  expect([months[0], months.at(-1)]).toEqual(['2025-08', '2028-08']);
});

test('a project that ended years ago keeps its months', () => {
  expect(listMonths({ currentDate: '2035-01-01' })).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
    '2027-04',
  ]);
});

test('the months add up to the forecast on any day', () => {
  const property = fc.property(
    fc.nat(),
    fc.integer({ min: -40, max: 140 }),
    (spentMinor, dayOffset) => {
      const options = {
        project,
        summary: createSummary({ '2026-11': spentMinor }),
        currentDate: addCalendarDays(project.startDate, dayOffset),
      };

      const monthTotals = calculateMonthlySpend(options).map(
        (total) => total.spentMinor + total.projectedMinor,
      );

      expect(sumNumbers(monthTotals)).toBe(calculateProjectForecast(options).forecastMinor);
    },
  );
  fc.assert(property, { seed: 2 });
});

test('lists the categories that have spend, largest first', () => {
  expect(
    listCategoryTotals({ spentByCategory: { Hosting: 200, Travel: 0, Salaries: 900 } }),
  ).toEqual([
    { category: 'Salaries', spentMinor: 900 },
    { category: 'Hosting', spentMinor: 200 },
  ]);
});
