import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import CardSwitcher from '../common/CardSwitcher.js';
import BurndownCard from './BurndownCard.js';
import CapacityCard from './CapacityCard.js';
import VelocityCard from './VelocityCard.js';

const TABLET_CHART_HEIGHT = 230;

/** The sprint's own card, which is its plan before Start and then its burndown, and the velocity. */
export default function SprintCharts({ sprint, closedSprints, currentDate }) {
  const chartHeight = useLayoutClass().isTablet ? TABLET_CHART_HEIGHT : undefined;
  const isPlanned = sprint.status === 'planned';
  const sprintCard = isPlanned ? (
    <CapacityCard sprint={sprint} closedSprints={closedSprints} />
  ) : (
    <BurndownCard sprint={sprint} currentDate={currentDate} chartHeight={chartHeight} />
  );
  const velocityCard = <VelocityCard closedSprints={closedSprints} chartHeight={chartHeight} />;

  return (
    <CardSwitcher
      views={[
        { value: 'sprint', label: isPlanned ? 'Plan' : 'Burndown', card: sprintCard },
        { value: 'velocity', label: 'Velocity', card: velocityCard },
      ]}
    />
  );
}
