import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import AppText from './AppText.js';

/** A wrapping row of small figures: `{ label, value }`. `isCompact` puts each below its label. */
export default function StatRow({ stats, isCompact }) {
  const { hasTwoPanes, hasLargeText } = useLayoutClass();

  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.stat,
            isCompact && styles.compactStat,
            hasTwoPanes && !isCompact && styles.landscapeStat,
            hasLargeText && styles.largeStat,
          ]}
        >
          <AppText variant={isCompact ? 'rowTitle' : 'detailTitle'}>{value}</AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  stat: { flexGrow: 1 },
  landscapeStat: { flexGrow: 0, minWidth: '22%' },
  largeStat: { flexGrow: 0, minWidth: '45%' },
  compactStat: { flexDirection: 'column-reverse' },
});
