import { StyleSheet } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import ChartLegend from '../charts/ChartLegend.js';
import MonthlySpendChart from '../charts/MonthlySpendChart.js';
import Card from '../common/Card.js';

const PHONE_CHART_HEIGHT = 170;
const TABLET_CHART_HEIGHT = 230;

export default function MonthlySpendCard({ summary, currentDate }) {
  const chartHeight = useLayoutClass().isTablet ? TABLET_CHART_HEIGHT : PHONE_CHART_HEIGHT;
  return (
    <Card style={styles.card}>
      <MonthlySpendChart summary={summary} currentDate={currentDate} height={chartHeight} />
      <ChartLegend labelsBySwatch={{ bar: 'Spent', backgroundBar: 'Projected' }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center', gap: 4 } });
