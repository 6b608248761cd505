import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { calculateBurndown } from '../../../domain/burndown.js';
import { truncateText } from '../../../domain/text.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { describeDaysLeft, describeIdealGap } from '../../utils/sprintFormat.js';
import { isolateTextParts } from '../../utils/textDirection.js';
import BurndownChart from '../charts/BurndownChart.js';
import BurndownSparkline from '../charts/BurndownSparkline.js';
import AppText from '../common/AppText.js';
import Figure from '../common/Figure.js';
import Icon from '../common/Icon.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import ChartCard from './ChartCard.js';

// A longer name would push the days left out of the label.
const MAX_NAME_LENGTH = 24;

/** Shows the full burndown if `chartHeight` is given, and otherwise a sparkline where it fits. */
export default function SprintCard({ sprint, currentDate, chartHeight, style }) {
  const navigation = useNavigation();
  const { hasLargeText } = useLayoutClass();
  const openTracker = () => navigation.navigate('SprintTracker');

  if (!sprint) {
    return (
      <RowGroup style={style}>
        <ListRow
          title="No sprint under way"
          subtitle="Sprints and velocity"
          leading={<IconBox icon="trending-down" />}
          hasChevron
          onPress={openTracker}
          style={styles.emptyRow}
        />
      </RowGroup>
    );
  }

  const burndown = calculateBurndown(sprint, currentDate);
  const label = `${truncateText(sprint.name, MAX_NAME_LENGTH)} · ${describeDaysLeft(sprint.endDate, currentDate)}`;
  return (
    <ChartCard
      chart={chartHeight && <BurndownChart burndown={burndown} height={chartHeight} />}
      onPress={openTracker}
      style={style}
      buttonStyle={styles.summary}
    >
      <View style={[styles.text, chartHeight && styles.textAboveChart]}>
        <AppText variant="sectionLabel" style={chartHeight && styles.labelAboveChart}>
          {isolateTextParts(label)}
        </AppText>
        <Figure
          value={burndown.remainingPoints}
          caption={burndown.remainingPoints === 1 ? 'point left' : 'points left'}
        />
        <AppText variant="secondary">{describeIdealGap(burndown.pointsAboveIdeal)}</AppText>
      </View>
      {chartHeight || hasLargeText ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        <BurndownSparkline burndown={burndown} style={styles.sparkline} />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  emptyRow: { flexGrow: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 5, gap: 2 },
  // Aligns the label and the figure with those of the adjacent BudgetCard, which has a Badge.
  textAboveChart: { gap: 0 },
  labelAboveChart: { paddingVertical: 5 },
  sparkline: { flex: 4 },
});
