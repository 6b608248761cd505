import { addCalendarDays, countDaysBetween } from '../../domain/calendar.js';
import { sumNumbers } from '../../domain/collections.js';
import { calculateDeliveryForecast } from '../../domain/deliveryForecast.js';

const FIRST_MONDAY = '2026-01-05';
const ITEM_SIZES = [1, 2, 3, 3, 5, 5, 8, 13];

/** A linear congruential generator of numbers in (0, 1). */
function createRandomGenerator(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function sampleNormal(getRandom) {
  return Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

function sampleFinishedItem(getRandom) {
  return getRandom() < 0.75 ? ITEM_SIZES[Math.floor(getRandom() * ITEM_SIZES.length)] : 0;
}

/** Each averages about 30 points a sprint. It works `workDays` days of a cycle of `cycleDays`. */
export const SIMULATED_TEAMS = {
  steady: { sampleVelocity: (getRandom) => 30 + 4 * sampleNormal(getRandom) },
  erratic: { sampleVelocity: (getRandom) => 30 + 12 * sampleNormal(getRandom) },
  skewed: { sampleVelocity: (getRandom) => 28 * Math.exp(0.35 * sampleNormal(getRandom)) },
  interrupted: {
    sampleVelocity: (getRandom) =>
      (32 + 5 * sampleNormal(getRandom)) * (getRandom() < 0.15 ? 0.5 : 1),
  },
  largeItems: {
    sampleVelocity: (getRandom) =>
      sumNumbers(Array.from({ length: 8 }, () => sampleFinishedItem(getRandom))),
  },
  weekly: {
    cycleDays: 7,
    workDays: 5,
    sampleVelocity: (getRandom) => 30 + 8 * sampleNormal(getRandom),
  },
};

function simulateProject(team, { sprintCount, remainingPoints, getRandom }) {
  const { cycleDays = 14, workDays = 14 } = team;
  const sampleVelocity = () => Math.max(Math.round(team.sampleVelocity(getRandom)), 0);
  const closedSprints = Array.from({ length: sprintCount }, (_, index) => ({
    startDate: addCalendarDays(FIRST_MONDAY, index * cycleDays),
    endDate: addCalendarDays(FIRST_MONDAY, index * cycleDays + workDays - 1),
    completedPoints: sampleVelocity(),
  }));
  const currentDate = addCalendarDays(FIRST_MONDAY, sprintCount * cycleDays);

  let pointsLeft = remainingPoints;
  let finishDayOffset = 0;
  let velocity = sampleVelocity();
  while (velocity < pointsLeft) {
    pointsLeft -= velocity;
    finishDayOffset += cycleDays;
    velocity = sampleVelocity();
  }
  // The forecast is read at noon on the first day of a sprint.
  finishDayOffset += Math.floor(0.5 + (workDays * pointsLeft) / velocity);

  const forecast = calculateDeliveryForecast({
    remainingPoints,
    closedSprints,
    currentDate,
    endDate: currentDate,
  });
  const meetsDate = (date) =>
    date === null || finishDayOffset <= countDaysBetween(currentDate, date);
  return {
    meetsLikelyDate: meetsDate(forecast.likelyDate),
    meetsSafeDate: meetsDate(forecast.safeDate),
  };
}

/** Returns the share of projects, of 60 to 360 points, that finish by each forecast date. */
export function measureCalibration(team, { sprintCount, projectCount, seed = 7 }) {
  const getRandom = createRandomGenerator(seed);
  const outcomes = Array.from({ length: projectCount }, () =>
    simulateProject(team, {
      sprintCount,
      remainingPoints: Math.round(60 + 300 * getRandom()),
      getRandom,
    }),
  );
  return {
    likelyDateRate: outcomes.filter(({ meetsLikelyDate }) => meetsLikelyDate).length / projectCount,
    safeDateRate: outcomes.filter(({ meetsSafeDate }) => meetsSafeDate).length / projectCount,
  };
}
