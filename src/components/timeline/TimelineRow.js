import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

// The line extends into the empty part of the marker's touch target.
const MARKER_OVERLAP = 10;

/** `marker` on the timeline's vertical line, with `children` beside it. */
export default function TimelineRow({ marker, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        <View style={[styles.line, styles.upperLine]} />
        {marker}
        <View style={[styles.line, styles.lowerLine]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  markerColumn: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, pointerEvents: 'none', backgroundColor: colors.border },
  upperLine: { marginBottom: -MARKER_OVERLAP },
  lowerLine: { marginTop: -MARKER_OVERLAP },
  content: { flex: 1, paddingVertical: SPACING.gap / 2 },
}));
