import { StyleSheet, View } from 'react-native';
import { RUN_STATUS_DETAILS } from '../../config/builds.js';
import { TONES } from '../../theme/colors.js';
import { useTheme } from '../../theme/theme.js';

/** One bar per run, with the latest on the right. A failed run's bar is taller. */
export default function RunHistory({ runs }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.bars}>
      {runs.map(({ id, status }) => (
        <View
          key={id}
          style={[
            styles.bar,
            status === 'failed' && styles.failedBar,
            { backgroundColor: colors[TONES[RUN_STATUS_DETAILS[status].tone].fill] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row-reverse', alignItems: 'center', gap: 2 },
  bar: { width: 5, height: 12, borderRadius: 2.5 },
  failedBar: { height: 20 },
});
