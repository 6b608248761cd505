import { addCalendarDays, countDaysBetween } from './calendar.js';
import { sumNumbers } from './collections.js';
import { calculateOpenPoints } from './sprints.js';
import { calculateStudentTCdf } from './studentT.js';

export const MIN_FORECAST_SPRINT_COUNT = 3;
export const FORECAST_HORIZON_YEARS = 5;
// Velocities are whole numbers, so even equal ones are known only to half a point.
const MIN_VELOCITY_VARIANCE = 0.5 ** 2;

/** Returns the median count of days between one sprint and the next, such as a weekend. */
function calculateTypicalGap(sprints) {
  const startDates = sprints.map(({ startDate }) => startDate).sort();
  const endDates = sprints.map(({ endDate }) => endDate).sort();
  const gaps = startDates
    .slice(1)
    .map((startDate, index) => Math.max(countDaysBetween(endDates[index], startDate) - 1, 0))
    .sort((first, second) => first - second);
  return gaps[Math.floor((gaps.length - 1) / 2)];
}

/** Estimates the mean and variance of the points done per calendar day. */
function estimatePace(sprints) {
  const gapDays = calculateTypicalGap(sprints);
  const samples = sprints.map(({ startDate, endDate, completedPoints }) => ({
    points: completedPoints,
    dayCount: countDaysBetween(startDate, endDate) + 1 + gapDays,
  }));
  const observedDays = sumNumbers(samples.map(({ dayCount }) => dayCount));
  const dailyPoints = sumNumbers(samples.map(({ points }) => points)) / observedDays;
  const squaredErrors = samples.map(
    ({ points, dayCount }) =>
      Math.max((points - dailyPoints * dayCount) ** 2, MIN_VELOCITY_VARIANCE) / dayCount,
  );
  const degreesOfFreedom = sprints.length - 1;
  const dailyVariance = sumNumbers(squaredErrors) / degreesOfFreedom;
  return { dailyPoints, dailyVariance, observedDays, degreesOfFreedom };
}

/**
 * Returns the probability of finishing within `dayCount` days, from a prediction interval. Its
 * variance has two parts: the team's own variation, and the error of a pace taken from few sprints.
 * Resampling past velocities omits the second part, and so is overconfident.
 */
function calculateFinishProbability(pace, remainingPoints, dayCount) {
  if (dayCount <= 0) return 0;
  const variance = pace.dailyVariance * (dayCount + dayCount ** 2 / pace.observedDays);
  const surplusPoints = pace.dailyPoints * dayCount - remainingPoints;
  return calculateStudentTCdf(surplusPoints / Math.sqrt(variance), pace.degreesOfFreedom);
}

/**
 * Returns a `status`: `needsHistory`, `noPointsLeft`, `noVelocity` or `ready`. A ready forecast has
 * `likelyDate` (50%) and `safeDate` (85%), each null past the horizon, and `onTimeProbability`.
 */
export function calculateDeliveryForecast({
  remainingPoints,
  closedSprints,
  currentDate,
  endDate,
}) {
  const velocities = closedSprints.map(({ completedPoints }) => completedPoints);
  const inputs = { remainingPoints, velocities, endDate };
  if (closedSprints.length < MIN_FORECAST_SPRINT_COUNT) {
    return { ...inputs, status: 'needsHistory' };
  }
  if (remainingPoints === 0) return { ...inputs, status: 'noPointsLeft' };
  if (sumNumbers(velocities) === 0) return { ...inputs, status: 'noVelocity' };

  const pace = estimatePace(closedSprints);
  // Days count inclusively: the current day has the offset 0.
  const getProbability = (dayOffset) =>
    calculateFinishProbability(pace, remainingPoints, dayOffset + 1);

  function findFinishDate(probability) {
    for (let dayOffset = 0; dayOffset <= FORECAST_HORIZON_YEARS * 365; dayOffset += 1) {
      if (getProbability(dayOffset) >= probability) return addCalendarDays(currentDate, dayOffset);
    }
    return null;
  }

  return {
    ...inputs,
    status: 'ready',
    likelyDate: findFinishDate(0.5),
    safeDate: findFinishDate(0.85),
    onTimeProbability: getProbability(countDaysBetween(currentDate, endDate)),
  };
}

export function calculateProjectDelivery({ project, summary, closedSprints, currentDate }) {
  const forecast = calculateDeliveryForecast({
    remainingPoints: calculateOpenPoints(summary),
    closedSprints,
    currentDate,
    endDate: project.endDate,
  });
  return { ...forecast, unestimatedItemCount: summary.unestimatedItemCount };
}
