import { StyleSheet, useWindowDimensions } from 'react-native';
import { RUN_STATUS_DETAILS } from '../../config/builds.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/ListRow.js';
import Touchable from '../common/Touchable.js';
import RunHistory from './RunHistory.js';
import RunStatusIcon from './RunStatusIcon.js';

// Below this width in points, at the default text size, the name needs the space of half the bars.
const FULL_HISTORY_MIN_WIDTH = 360;
const SHORT_HISTORY_RUN_COUNT = 5;

/** The run that makes the pipeline fail, or else its latest one. */
function getPrimaryRun({ isFailing, healthRun, recentRuns }) {
  return isFailing ? healthRun : recentRuns[0];
}

function describeRun(run) {
  if (!run) return 'No runs yet';
  return `#${run.number} ${RUN_STATUS_DETAILS[run.status].label.toLowerCase()}`;
}

export default function PipelineCard({ pipeline, isDefault, isSelected, onOpenRun, onOpenRuns }) {
  const { width, fontScale } = useWindowDimensions();
  const { name } = pipeline;
  const isNarrow = width < FULL_HISTORY_MIN_WIDTH * fontScale;
  const recentRuns = isNarrow
    ? pipeline.recentRuns.slice(0, SHORT_HISTORY_RUN_COUNT)
    : pipeline.recentRuns;
  const run = getPrimaryRun(pipeline);
  const subtitle = isDefault ? `Default · ${describeRun(run)}` : describeRun(run);
  const failedCount = recentRuns.filter(({ status }) => status === 'failed').length;

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <ListRow
        aria-label={`${name}, ${subtitle}`}
        title={name}
        subtitle={subtitle}
        subtitleLineCount={2}
        leading={
          run ? (
            <RunStatusIcon status={run.status} />
          ) : (
            <Icon name="ellipse-outline" size={24} color="textSecondary" />
          )
        }
        hasChevron={!run}
        isSelected={isSelected}
        onPress={run ? () => onOpenRun(run.id) : onOpenRuns}
        style={[styles.row, run && styles.rowBesideHistory]}
      />
      {run && (
        <Touchable
          aria-label={`All runs of ${name}, ${failedCount} of the last ${recentRuns.length} failed`}
          onPress={onOpenRuns}
          style={styles.history}
        >
          <RunHistory runs={recentRuns} />
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  row: { flex: 1 },
  rowBesideHistory: { paddingRight: 0 },
  history: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACING.gap,
  },
});
