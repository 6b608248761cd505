import { sumNumbers } from '../../domain/collections.js';
import { measureCalibration, SIMULATED_TEAMS } from './simulatedTeams.js';

const SPRINT_COUNTS = [3, 4, 5, 6];

function measureSafeDateRate(teams, sprintCounts) {
  const rates = teams.flatMap((team) =>
    sprintCounts.map(
      (sprintCount) => measureCalibration(team, { sprintCount, projectCount: 500 }).safeDateRate,
    ),
  );
  return sumNumbers(rates) / rates.length;
}

test.each(Object.keys(SIMULATED_TEAMS))(
  '%s teams meet the 85%% date 80–90%% of the time',
  (teamName) => {
    const rate = measureSafeDateRate([SIMULATED_TEAMS[teamName]], SPRINT_COUNTS);

    expect(rate).toBeGreaterThanOrEqual(0.8);
    expect(rate).toBeLessThanOrEqual(0.9);
  },
);

test.each(SPRINT_COUNTS)(
  'after %i sprints, teams meet the 85%% date 80–90%% of the time',
  (sprintCount) => {
    const rate = measureSafeDateRate(Object.values(SIMULATED_TEAMS), [sprintCount]);

    expect(rate).toBeGreaterThanOrEqual(0.8);
    expect(rate).toBeLessThanOrEqual(0.9);
  },
);
