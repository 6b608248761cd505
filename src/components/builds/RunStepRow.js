import { StyleSheet, View } from 'react-native';
import { hasResult } from '../../../domain/builds/runs.js';
import { RUN_STATUS_DETAILS } from '../../config/builds.js';
import { SPACING } from '../../theme/metrics.js';
import { formatDuration } from '../../utils/buildFormat.js';
import AppText from '../common/AppText.js';
import RunStatusIcon from './RunStatusIcon.js';

export default function RunStepRow({ step }) {
  const { name, status, seconds, failedStepName } = step;
  const statusLabel = RUN_STATUS_DETAILS[status].label;
  const duration = hasResult(step) && seconds !== null ? formatDuration(seconds) : null;

  return (
    <View
      accessible
      role="group"
      aria-label={[name, statusLabel, failedStepName, duration].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <RunStatusIcon status={status} size={19} />
      <View style={styles.text}>
        <AppText variant={status === 'failed' ? 'rowTitle' : 'body'} numberOfLines={2}>
          {name}
        </AppText>
        {Boolean(failedStepName) && (
          <AppText variant="secondary" numberOfLines={1}>
            {failedStepName}
          </AppText>
        )}
      </View>
      <AppText variant="secondary" isTabular>
        {duration ?? statusLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    paddingHorizontal: SPACING.card,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
