// Usage: node dev/evaluation/deliveryForecast.js [SEED]
// Prints how often simulated teams finish by the forecast's 50% and 85% dates.
import { measureCalibration, SIMULATED_TEAMS } from './simulatedTeams.js';

const seed = Number(process.argv[2] ?? 1);

console.table(
  Object.entries(SIMULATED_TEAMS).flatMap(([teamName, team]) =>
    [3, 4, 5, 6].map((sprintCount) => ({
      teamName,
      sprintCount,
      ...measureCalibration(team, { sprintCount, projectCount: 5000, seed }),
    })),
  ),
);
