import { formatRunName } from '../../../domain/builds/runs.js';
import RunDetails from '../../components/builds/RunDetails.js';
import RunMenuButton from '../../components/builds/RunMenuButton.js';
import CardsSkeleton from '../../components/common/CardsSkeleton.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import { useCurrentProject, usePermission } from '../../hooks/useCurrentProject.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useRunRetry } from '../../hooks/useRunRetry.js';
import { buildRunQuery } from '../../services/queries/builds.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';
import { buildBugParams, formatAttemptLabel } from '../../utils/buildFormat.js';

export default function BuildRunScreen({ navigation, route }) {
  const projectId = useCurrentProject().id;
  const canReportBug = usePermission('bug.write');
  const currentTime = useCurrentTime();

  const runResult = useLiveQuery(buildRunQuery(projectId, route.params.runId));
  const run = runResult.data;
  const pipeline = useLiveQuery(buildSummaryQuery(projectId)).data?.pipelines[run?.pipelineId];
  const originalRun = useLiveQuery(buildRunQuery(projectId, run?.retryOf)).data;
  const retry = useRunRetry(run, currentTime);

  const reportBugButton = canReportBug &&
    pipeline &&
    run.status === 'failed' && {
      label: 'Report bug',
      icon: 'bug-outline',
      variant: 'secondary',
      onPress: () => navigation.navigate('BugEditor', buildBugParams(pipeline, run)),
    };
  const retryButton = retry.isOffered && {
    label: 'Retry',
    icon: 'refresh',
    isLoading: retry.isRetrying,
    onPress: retry.requestRetry,
  };

  return (
    <Screen
      isWide
      title={pipeline ? formatRunName(pipeline, run) : 'Build'}
      subtitle={run && formatAttemptLabel(run)}
      actions={pipeline && <RunMenuButton pipeline={pipeline} run={run} />}
      // The buttons appear together, so that neither moves under a finger.
      buttons={retry.isLoaded ? [reportBugButton, retryButton] : []}
    >
      <QueryBoundary
        queryResult={runResult}
        skeleton={<CardsSkeleton isWide heights={[106, 120, 320]} />}
      >
        <RunDetails
          run={run}
          originalRun={originalRun}
          retryRun={retry.retryRun}
          isRetryRestricted={retry.isRestricted}
          currentTime={currentTime}
        />
      </QueryBoundary>
    </Screen>
  );
}
