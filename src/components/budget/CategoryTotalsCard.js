import { StyleSheet, View } from 'react-native';
import { sumNumbers } from '../../../domain/collections.js';
import { formatRoundedMoney } from '../../../domain/money.js';
import { listCategoryTotals } from '../../../domain/spendTotals.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import ProgressBar from '../common/ProgressBar.js';

const MAX_ROW_COUNT = 10;

function mergeSmallestTotals(totals) {
  if (totals.length <= MAX_ROW_COUNT) return totals;
  const smallestTotals = totals.slice(MAX_ROW_COUNT - 1);
  const mergedTotal = {
    category: `${smallestTotals.length} more categories`,
    spentMinor: sumNumbers(smallestTotals.map((total) => total.spentMinor)),
  };
  return [...totals.slice(0, MAX_ROW_COUNT - 1), mergedTotal];
}

export default function CategoryTotalsCard({ summary }) {
  const moneyOptions = useMoneyOptions();
  const totals = mergeSmallestTotals(listCategoryTotals(summary));

  return (
    <Card style={styles.card}>
      {totals.length === 0 && <AppText variant="secondary">Refunds cancel out all spend.</AppText>}
      {totals.map(({ category, spentMinor }) => (
        <View key={category} accessible style={styles.total}>
          <View style={styles.labels}>
            <AppText variant="secondary" color="text" numberOfLines={1} style={styles.category}>
              {category}
            </AppText>
            <AppText variant="label" isTabular>
              {formatRoundedMoney(spentMinor, moneyOptions)}
            </AppText>
          </View>
          <ProgressBar ratio={spentMinor / summary.spentMinor} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.card },
  total: { gap: 4 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
  category: { flexGrow: 1, flexShrink: 1 },
});
