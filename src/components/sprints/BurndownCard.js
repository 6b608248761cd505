import { StyleSheet } from 'react-native';
import { calculateBurndown } from '../../../domain/burndown.js';
import { formatPointDelta } from '../../utils/sprintFormat.js';
import BurndownChart from '../charts/BurndownChart.js';
import ChartLegend from '../charts/ChartLegend.js';
import Card from '../common/Card.js';
import StatRow from '../common/StatRow.js';

export default function BurndownCard({ sprint, currentDate, chartHeight }) {
  const burndown = calculateBurndown(sprint, currentDate);
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          {
            label: burndown.isClosed ? 'Unfinished' : 'Remaining',
            value: burndown.remainingPoints,
          },
          { label: 'Done', value: burndown.donePoints },
          { label: 'Committed', value: burndown.committedPoints },
          { label: 'Scope', value: formatPointDelta(burndown.scopePoints) },
        ]}
      />
      <BurndownChart burndown={burndown} height={chartHeight} />
      <ChartLegend labelsBySwatch={{ line: 'Remaining', dashedLine: 'Ideal' }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 4 } });
