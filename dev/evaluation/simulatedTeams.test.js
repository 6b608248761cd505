import { sumNumbers } from '../../domain/collections.js';
import { measureCalibration, SIMULATED_TEAMS } from './simulatedTeams.js';

const SPRINT_COUNTS = [3, 4, 5, 6];

const RESULTS = Object.entries(SIMULATED_TEAMS).flatMap(([teamName, team]) =>
  SPRINT_COUNTS.map((sprintCount) => ({
    ...measureCalibration(team, { sprintCount, projectCount: 500 }),
    teamName,
    sprintCount,
  })),
);

function calculateMeanRate(isIncluded) {
  const rates = RESULTS.filter(isIncluded).map(({ safeDateRate }) => safeDateRate);
  return sumNumbers(rates) / rates.length;
}

test.each(Object.keys(SIMULATED_TEAMS))(
  '%s teams meet the 85%% date 80–90%% of the time',
  (teamName) => {
    const rate = calculateMeanRate((result) => result.teamName === teamName);

    expect(rate).toBeGreaterThanOrEqual(0.8);
    expect(rate).toBeLessThanOrEqual(0.9);
  },
);

test.each(SPRINT_COUNTS)(
  'after %i sprints, teams meet the 85%% date 80–90%% of the time',
  (sprintCount) => {
    const rate = calculateMeanRate((result) => result.sprintCount === sprintCount);

    expect(rate).toBeGreaterThanOrEqual(0.8);
    expect(rate).toBeLessThanOrEqual(0.9);
  },
);
