import { StyleSheet, View } from 'react-native';
import { countItems, OPEN_ITEM_STATUSES } from '../../../domain/records/backlogItem.js';
import { calculateAverageVelocity, calculateOpenPoints } from '../../../domain/sprints.js';
import { formatCount } from '../../../domain/text.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import CardHeader from '../common/CardHeader.js';
import Figure from '../common/Figure.js';
import HeroCard from '../common/HeroCard.js';
import ProgressBar from '../common/ProgressBar.js';

// Items that are done before Start leave the sprint, so they are not part of its plan.
function calculatePlannedWork(sprint) {
  return sprint.status === 'planned'
    ? {
        points: calculateOpenPoints(sprint),
        itemCount: countItems(sprint, OPEN_ITEM_STATUSES),
      }
    : { points: sprint.totalPoints, itemCount: countItems(sprint) };
}

function describeLoad(points, velocity) {
  if (points > velocity) {
    return { label: `${points - velocity} over velocity`, icon: 'alert-circle', tone: 'warning' };
  }
  if (points === velocity) {
    return { label: 'Matches velocity', icon: 'checkmark-circle', tone: 'success' };
  }
  return { label: `Room for ${velocity - points} more`, tone: 'primary' };
}

/** A sprint's points against the recent velocity. */
export default function CapacityCard({ sprint, closedSprints }) {
  const { points, itemCount } = calculatePlannedWork(sprint);
  const velocity = calculateAverageVelocity(closedSprints);
  const load = velocity === null ? null : describeLoad(points, velocity);

  return (
    <HeroCard style={styles.card}>
      <CardHeader label="Planned">{load && <Badge {...load} />}</CardHeader>
      <View>
        <Figure
          value={formatCount(points, 'point')}
          caption={`in ${formatCount(itemCount, 'item')}`}
        />
        {load && <ProgressBar ratio={points / velocity} tone={load.tone} style={styles.bar} />}
        <AppText variant="secondary">
          {load
            ? `Recent velocity is ${formatCount(velocity, 'point')} a sprint`
            : 'Velocity shows here once a sprint has closed'}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Matches the height of a chart beside it.
  card: { flexGrow: 1, justifyContent: 'space-between' },
  bar: { marginTop: 6, marginBottom: 9 },
});
