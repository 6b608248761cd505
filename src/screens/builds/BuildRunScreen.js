import {
  formatRunName,
  getRetryFailure,
  getRetryRunId,
  isRetryable,
} from '../../../domain/builds/runs.js';
import RunActions from '../../components/builds/RunActions.js';
import RunDetails from '../../components/builds/RunDetails.js';
import CardsSkeleton from '../../components/common/CardsSkeleton.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import { useCurrentProject, usePermission } from '../../hooks/useCurrentProject.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { buildPipelineQuery, buildRunQuery } from '../../services/queries/builds.js';
import { buildBugParams } from '../../utils/buildFormat.js';
import { playDecisionHaptic } from '../../utils/haptics.js';

/** Returns the id of the failed run that Retry repeats: this one, or the original of an unstarted retry. */
function findRetryableRunId(run, retryRun, currentTime) {
  if (isRetryable(run, retryRun, currentTime)) return run.id;
  return getRetryFailure(run, currentTime) ? run.retryOf : null;
}

export default function BuildRunScreen({ navigation, route }) {
  const projectId = useCurrentProject().id;
  const { callFunction } = useServices();
  const canRetry = usePermission('buildRun.retry');
  const canReportBug = usePermission('bug.write');
  const currentTime = useCurrentTime();

  const runResult = useLiveQuery(buildRunQuery(projectId, route.params.runId));
  const run = runResult.data;
  const pipeline = useLiveQuery(buildPipelineQuery(projectId, run?.pipelineId)).data;
  const originalRun = useLiveQuery(buildRunQuery(projectId, run?.retryOf)).data;
  const retryRun = useLiveQuery(buildRunQuery(projectId, run && getRetryRunId(run))).data;
  const retryableRunId = run && canRetry && findRetryableRunId(run, retryRun, currentTime);

  const [retryFailedRun, isRetrying] = useOnlineAction(async () => {
    const { runId } = await callFunction('retryBuildRun', { projectId, runId: retryableRunId });
    playDecisionHaptic();
    navigation.setParams({ runId, query: '' });
  });

  const reportBugButton = canReportBug &&
    pipeline &&
    run.status === 'failed' && {
      label: 'Report bug',
      icon: 'bug-outline',
      variant: 'secondary',
      onPress: () => navigation.navigate('BugEditor', buildBugParams(pipeline, run)),
    };
  const retryButton = (retryableRunId || isRetrying) && {
    label: 'Retry',
    icon: 'refresh',
    isLoading: isRetrying,
    onPress: retryFailedRun,
  };

  return (
    <Screen
      title={pipeline ? formatRunName(pipeline, run) : 'Build'}
      subtitle={run?.retryOf && `Attempt ${run.attempt}`}
      actions={pipeline && <RunActions pipeline={pipeline} run={run} />}
      buttons={[reportBugButton, retryButton]}
    >
      <QueryBoundary
        queryResult={runResult}
        skeleton={<CardsSkeleton isWide heights={[106, 120, 320]} />}
      >
        <RunDetails
          run={run}
          originalRun={originalRun}
          retryRun={retryRun}
          currentTime={currentTime}
        />
      </QueryBoundary>
    </Screen>
  );
}
