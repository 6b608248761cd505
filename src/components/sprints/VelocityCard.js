import { StyleSheet } from 'react-native';
import { calculateAverageVelocity } from '../../../domain/sprints.js';
import ChartLegend from '../charts/ChartLegend.js';
import VelocityChart from '../charts/VelocityChart.js';
import Card from '../common/Card.js';
import StateMessage from '../common/StateMessage.js';
import StatRow from '../common/StatRow.js';

export default function VelocityCard({ closedSprints, chartHeight }) {
  if (closedSprints.length === 0) {
    return (
      <Card style={styles.card}>
        <StateMessage
          icon="bar-chart-outline"
          title="No velocity yet"
          message="It shows the points done in each of the last six closed sprints."
        />
      </Card>
    );
  }

  const velocities = closedSprints.map((sprint) => sprint.completedPoints);
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          { label: 'Average', value: calculateAverageVelocity(closedSprints) },
          { label: 'Latest', value: velocities[0] },
          { label: 'Lowest', value: Math.min(...velocities) },
          { label: 'Highest', value: Math.max(...velocities) },
        ]}
      />
      <VelocityChart closedSprints={closedSprints} height={chartHeight} />
      <ChartLegend labelsBySwatch={{ bar: 'Done', backgroundBar: 'Committed' }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 4 } });
