import { findCurrentSprint } from '../../../domain/sprints.js';
import CardsSkeleton from '../../components/common/CardsSkeleton.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import NoSprints from '../../components/sprints/NoSprints.js';
import SprintTracker from '../../components/sprints/SprintTracker.js';
import { useSprints } from '../../hooks/useSprints.js';

export default function SprintTrackerScreen({ route }) {
  const sprintsResult = useSprints(route.params?.sprintId);
  const { sprint: requestedSprint, openSprints, closedSprints } = sprintsResult.data;
  const sprint = requestedSprint ?? findCurrentSprint(openSprints, closedSprints);

  if (!sprint) {
    return (
      <Screen isWide title="Sprint">
        <QueryBoundary
          queryResult={sprintsResult}
          skeleton={<CardsSkeleton isWide heights={[44, 264, 250]} />}
        >
          <ScrollContent>
            <NoSprints />
          </ScrollContent>
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <SprintTracker
      key={sprint.id}
      sprint={sprint}
      openSprints={openSprints}
      closedSprints={closedSprints}
    />
  );
}
