import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { SPACING } from '../../theme/metrics.js';
import CardSwitcher from '../common/CardSwitcher.js';
import ScrollContent from '../common/ScrollContent.js';
import SectionHeader from '../common/SectionHeader.js';

/**
 * Shows `header` and the charts in `views`, which are those of CardSwitcher, with the list that
 * `renderList(listHeader)` returns: above it, or beside it on a tablet in landscape.
 */
export default function ChartListLayout({ header, views, renderList }) {
  const { hasTwoPanes } = useLayoutClass();
  const { pane } = useScreenFrame();
  const hasCharts = views.length > 0;
  const hasChartColumn = hasCharts && hasTwoPanes && pane === 'single';

  const listHeader = !hasChartColumn && (
    <>
      {header}
      {hasCharts && <CardSwitcher views={views} />}
    </>
  );

  return (
    <View style={styles.row}>
      {hasChartColumn && (
        <View style={styles.column}>
          <ScrollContent isWide>
            {header}
            {views.map(({ value, label, card }) => (
              <View key={value} style={styles.chart}>
                <SectionHeader title={label} />
                {card}
              </View>
            ))}
          </ScrollContent>
        </View>
      )}
      <View style={styles.column}>{renderList(listHeader)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  chart: { gap: SPACING.gap },
});
