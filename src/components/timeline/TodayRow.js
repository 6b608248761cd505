import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import { formatShortDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import TimelineRow from './TimelineRow.js';

export default function TodayRow({ currentDate }) {
  const styles = useStyles();
  return (
    <TimelineRow marker={<View style={styles.dot} />}>
      <View style={styles.content}>
        <AppText variant="label" color="primaryText">
          Today, {formatShortDate(currentDate)}
        </AppText>
        <View style={styles.line} />
      </View>
    </TimelineRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: 8,
    height: 8,
    marginVertical: 13,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.primary },
}));
