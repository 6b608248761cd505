import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getRetryFailure, isRetryable } from '../../domain/builds/runs.js';
import { buildRetryRunsQuery } from '../services/queries/builds.js';
import { playDecisionHaptic } from '../utils/haptics.js';
import { useCurrentProject, usePermission } from './useCurrentProject.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useOnlineAction } from './useOnlineAction.js';
import { useServices } from './useServices.js';

/** Returns the id of the failed run that Retry repeats: this one, or the original of an unstarted retry. */
function findRetryableRunId(run, retryRun, currentTime) {
  if (isRetryable(run, retryRun, currentTime)) return run.id;
  return getRetryFailure(run, currentTime) ? run.retryOf : null;
}

/** Watches the next attempt of `run`. `requestRetry` queues that attempt and then shows it. */
export function useRunRetry(run, currentTime) {
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const canRetry = usePermission('buildRun.retry');
  const { callFunction } = useServices();
  const [queuedRunId, setQueuedRunId] = useState(null);
  const retryResult = useLiveQuery(run && buildRetryRunsQuery(projectId, run.id));
  const retryRun = retryResult.data?.[0] ?? null;
  const isLoaded = Boolean(run) && retryResult.status !== 'loading';
  const retryableRunId = isLoaded ? findRetryableRunId(run, retryRun, currentTime) : null;

  const [requestRetry, isRequestPending] = useOnlineAction(async () => {
    const { runId } = await callFunction('retryBuildRun', { projectId, runId: retryableRunId });
    playDecisionHaptic();
    setQueuedRunId(runId);
  });

  // The reply can arrive before the snapshot that holds the queued run.
  const isRetrying = isRequestPending || (queuedRunId !== null && queuedRunId !== run?.id);
  const isQueuedRunLoaded = retryRun?.id === queuedRunId;
  useEffect(() => {
    if (isQueuedRunLoaded) navigation.setParams({ runId: queuedRunId, query: '' });
  }, [isQueuedRunLoaded, navigation, queuedRunId]);

  return {
    retryRun,
    isLoaded,
    isOffered: isRetrying || (canRetry && retryableRunId !== null),
    isRestricted: !canRetry && retryableRunId !== null,
    isRetrying,
    requestRetry,
  };
}
