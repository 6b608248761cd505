import { calculateAverageVelocity } from '../../../domain/sprints.js';
import { formatCount } from '../../../domain/text.js';
import { formatShortDate } from '../../utils/dateFormat.js';
import BarChart from './BarChart.js';

function buildBar({ id, name, closedDate, completedPoints, committedPoints }) {
  return {
    key: id,
    label: formatShortDate(closedDate),
    value: completedPoints,
    backgroundValue: committedPoints,
    valueLabel: `${completedPoints}/${committedPoints}`,
    description: `${name}: ${completedPoints} done, ${committedPoints} committed`,
  };
}

/** `closedSprints` are newest first, and at least one. */
export default function VelocityChart({ closedSprints, height }) {
  const averageText = formatCount(calculateAverageVelocity(closedSprints), 'point');
  return (
    <BarChart
      bars={closedSprints.map(buildBar).reverse()}
      summary={`Velocity: ${averageText} on average over ${formatCount(closedSprints.length, 'closed sprint')}.`}
      height={height}
    />
  );
}
