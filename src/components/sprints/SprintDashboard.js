import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import ChartListLayout from '../charts/ChartListLayout.js';
import BurndownCard from './BurndownCard.js';
import CapacityCard from './CapacityCard.js';
import SprintItemList from './SprintItemList.js';
import SprintNotice from './SprintNotice.js';
import VelocityCard from './VelocityCard.js';

const TABLET_CHART_HEIGHT = 210;

/** A sprint's items, with its plan before Start or its burndown after, and the velocity. */
export default function SprintDashboard({ sprint, activeSprint, closedSprints, currentDate }) {
  const chartHeight = useLayoutClass().isTablet ? TABLET_CHART_HEIGHT : undefined;
  const isPlanned = sprint.status === 'planned';
  const sprintCard = isPlanned ? (
    <CapacityCard sprint={sprint} closedSprints={closedSprints} />
  ) : (
    <BurndownCard sprint={sprint} currentDate={currentDate} chartHeight={chartHeight} />
  );
  const velocityCard = <VelocityCard closedSprints={closedSprints} chartHeight={chartHeight} />;

  return (
    <ChartListLayout
      header={
        <SprintNotice sprint={sprint} activeSprint={activeSprint} currentDate={currentDate} />
      }
      views={[
        { value: 'sprint', label: isPlanned ? 'Plan' : 'Burndown', card: sprintCard },
        { value: 'velocity', label: 'Velocity', card: velocityCard },
      ]}
      renderList={(header) => (
        <SprintItemList sprint={sprint} currentDate={currentDate} header={header} />
      )}
    />
  );
}
