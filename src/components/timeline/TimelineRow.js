import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

/** `marker` on the timeline's vertical line, with `children` beside it. */
export default function TimelineRow({ marker, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        <View style={styles.line} />
        {marker}
        <View style={styles.line} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  markerColumn: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, paddingVertical: SPACING.gap / 2 },
}));
