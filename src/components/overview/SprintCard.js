import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { calculateBurndown } from '../../../domain/burndown.js';
import { countDaysBetween } from '../../../domain/calendar.js';
import { formatCount } from '../../../domain/text.js';
import BurndownSparkline from '../charts/BurndownSparkline.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Figure from '../common/Figure.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';

function describeDaysLeft(dayCount) {
  if (dayCount === 0) return 'Last day';
  return dayCount > 0
    ? `${formatCount(dayCount, 'day')} left`
    : `${formatCount(-dayCount, 'day')} past its end`;
}

function describeIdealGap(pointsAboveIdeal) {
  if (pointsAboveIdeal === 0) return 'On the ideal line';
  return `${Math.abs(pointsAboveIdeal)} ${pointsAboveIdeal > 0 ? 'above' : 'below'} the ideal line`;
}

export default function SprintCard({ sprint, currentDate }) {
  const navigation = useNavigation();
  const openTracker = () => navigation.navigate('SprintTracker');

  if (!sprint) {
    return (
      <RowGroup>
        <ListRow
          title="No sprint under way"
          subtitle="Sprints and velocity"
          leading={<IconBox icon="trending-down" />}
          hasChevron
          onPress={openTracker}
        />
      </RowGroup>
    );
  }

  const burndown = calculateBurndown(sprint, currentDate);
  return (
    <Card onPress={openTracker} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="sectionLabel" numberOfLines={3}>
          {sprint.name} · {describeDaysLeft(countDaysBetween(currentDate, sprint.endDate))}
        </AppText>
        <Figure
          value={burndown.remainingPoints}
          caption={burndown.remainingPoints === 1 ? 'point left' : 'points left'}
        />
        <AppText variant="secondary">{describeIdealGap(burndown.pointsAboveIdeal)}</AppText>
      </View>
      <BurndownSparkline burndown={burndown} style={styles.chart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 5, gap: 2 },
  chart: { flex: 4 },
});
