import { StyleSheet, View } from 'react-native';
import { getDisplayStatus, RUN_STATUS_DETAILS } from '../../config/builds.js';
import { SPACING } from '../../theme/metrics.js';
import { formatAttemptLabel, formatRunTiming } from '../../utils/buildFormat.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Touchable from '../common/Touchable.js';
import RunStatusIcon from './RunStatusIcon.js';

export default function RunRow({ run, timeOptions, onSelect }) {
  const status = getDisplayStatus(run, timeOptions.currentTime);
  const statusLabel = RUN_STATUS_DETAILS[status].label;
  const title = `#${run.number} ${run.title}`.trim();
  const details = [statusLabel, formatRunTiming(run, timeOptions), run.branch].filter(Boolean);
  const attemptLabel = formatAttemptLabel(run);
  const errorText = status === 'failed' && run.log?.errorText;

  return (
    <Touchable
      aria-label={[title, attemptLabel, ...details, errorText].filter(Boolean).join(', ')}
      onPress={() => onSelect(run.id)}
      style={styles.row}
    >
      <RunStatusIcon status={status} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
        {Boolean(errorText) && (
          <AppText variant="code" color="dangerText" numberOfLines={2}>
            {errorText}
          </AppText>
        )}
      </View>
      {attemptLabel && <Badge label={attemptLabel} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  text: { flex: 1 },
});
