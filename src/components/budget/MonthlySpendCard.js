import { StyleSheet } from 'react-native';
import BarLegend from '../charts/BarLegend.js';
import MonthlySpendChart from '../charts/MonthlySpendChart.js';
import Card from '../common/Card.js';
import CardHeader from '../common/CardHeader.js';

export default function MonthlySpendCard({ summary, currentDate, chartHeight }) {
  return (
    <Card style={styles.card}>
      <CardHeader label="By month">
        <BarLegend valueLabel="Spent" backgroundLabel="Projected" />
      </CardHeader>
      <MonthlySpendChart summary={summary} currentDate={currentDate} height={chartHeight} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
