import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useRouteState } from '../../hooks/useRouteState.js';
import SegmentedControl from '../common/SegmentedControl.js';
import BurndownCard from './BurndownCard.js';
import CapacityCard from './CapacityCard.js';
import VelocityCard from './VelocityCard.js';

const TABLET_CHART_HEIGHT = 260;

/** Switches between velocity and the sprint's own card: its plan before Start, then its burndown. */
export default function SprintCharts({ sprint, closedSprints, currentDate }) {
  const [view, setView] = useRouteState('view', 'sprint');
  const chartHeight = useLayoutClass().isTablet ? TABLET_CHART_HEIGHT : undefined;
  const isPlanned = sprint.status === 'planned';
  const viewOptions = [
    { value: 'sprint', label: isPlanned ? 'Plan' : 'Burndown' },
    { value: 'velocity', label: 'Velocity' },
  ];
  const sprintCard = isPlanned ? (
    <CapacityCard sprint={sprint} closedSprints={closedSprints} />
  ) : (
    <BurndownCard sprint={sprint} currentDate={currentDate} chartHeight={chartHeight} />
  );

  return (
    <>
      <SegmentedControl options={viewOptions} value={view} onChange={setView} />
      {view === 'velocity' ? (
        <VelocityCard closedSprints={closedSprints} chartHeight={chartHeight} />
      ) : (
        sprintCard
      )}
    </>
  );
}
