import { addCalendarDays } from './calendar.js';
import { calculateDeliveryForecast } from './deliveryForecast.js';

function createSprints(velocities, { cycleDays = 10, workDays = cycleDays } = {}) {
  return velocities.map((completedPoints, index) => ({
    startDate: addCalendarDays('2026-10-05', index * cycleDays),
    endDate: addCalendarDays('2026-10-05', index * cycleDays + workDays - 1),
    completedPoints,
  }));
}

function calculateForecast(overrides) {
  return calculateDeliveryForecast({
    remainingPoints: 59,
    closedSprints: createSprints([15, 20, 25]),
    currentDate: '2027-01-01',
    endDate: '2027-02-09',
    ...overrides,
  });
}

test('puts the 50% date where the average pace finishes the points', () => {
  expect(calculateForecast().likelyDate).toBe('2027-01-30');
});

// Day 41 is the first on which (2d − 59) / √(2.5 (d + d² / 30)) exceeds 1.386.
test('puts the 85% date at the bound of the prediction interval', () => {
  expect(calculateForecast().safeDate).toBe('2027-02-10');
});

test('gives the chance of finishing by the end date', () => {
  expect(calculateForecast().onTimeProbability).toBeCloseTo(0.8485, 3);
});

test('gives no chance once the end date has passed', () => {
  expect(calculateForecast({ endDate: '2026-12-31' }).onTimeProbability).toBe(0);
});

test('gives the same dates for the same sprints in any order', () => {
  expect(calculateForecast({ closedSprints: createSprints([15, 20, 25]).reverse() })).toMatchObject(
    {
      likelyDate: '2027-01-30',
      safeDate: '2027-02-10',
    },
  );
});

test('counts the weekends between sprints', () => {
  const closedSprints = createSprints([13, 14, 15], { cycleDays: 7, workDays: 5 });

  expect(calculateForecast({ closedSprints }).likelyDate).toBe('2027-01-30');
});

test('gives equal velocities a range of at most a day', () => {
  const forecast = calculateForecast({ closedSprints: createSprints([20, 20, 20]) });

  expect(forecast).toMatchObject({ likelyDate: '2027-01-30', safeDate: '2027-01-31' });
});

test('has no 85% date when the velocities say almost nothing', () => {
  expect(calculateForecast({ closedSprints: createSprints([0, 0, 60]) }).safeDate).toBeNull();
});

test.each([
  ['needsHistory', { closedSprints: createSprints([20, 20]) }],
  ['noPointsLeft', { remainingPoints: 0 }],
  ['noVelocity', { closedSprints: createSprints([0, 0, 0]) }],
])('reports %s', (expectedStatus, overrides) => {
  expect(calculateForecast(overrides).status).toBe(expectedStatus);
});
