import { StyleSheet, View } from 'react-native';
import { calculateRunStatistics } from '../../../domain/builds/runs.js';
import { formatCount } from '../../../domain/text.js';
import { RUN_STATUS_DETAILS } from '../../config/builds.js';
import { formatDuration } from '../../utils/buildFormat.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import CardHeader from '../common/CardHeader.js';
import Figure from '../common/Figure.js';
import HeroCard from '../common/HeroCard.js';
import ProgressBar from '../common/ProgressBar.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';

export default function PipelineStatistics({ pipeline, runs, isLoading }) {
  const { resultCount, passPercent, typicalSeconds } = calculateRunStatistics(runs);
  const { healthRun, defaultBranch, isFailing } = pipeline;
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonCard height={156} />
      </Skeleton>
    );
  }
  if (resultCount === 0) return null;

  return (
    <HeroCard style={styles.card}>
      <CardHeader label="Pass rate">
        {healthRun ? (
          <Badge
            {...RUN_STATUS_DETAILS[healthRun.status]}
            label={`${defaultBranch} is ${isFailing ? 'failing' : 'passing'}`}
          />
        ) : (
          <Badge label={`No result on ${defaultBranch}`} />
        )}
      </CardHeader>
      <Figure
        variant="heroFigure"
        value={`${passPercent}%`}
        caption={`of ${formatCount(resultCount, 'recent run')}`}
      />
      <ProgressBar ratio={passPercent / 100} tone="success" />
      {typicalSeconds !== null && (
        <View style={styles.duration}>
          <AppText color="textSecondary">Typical duration</AppText>
          <AppText variant="rowTitle">{formatDuration(typicalSeconds)}</AppText>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: 8,
  },
});
