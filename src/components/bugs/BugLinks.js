import { useNavigation } from '@react-navigation/native';
import { formatRunName } from '../../../domain/builds/runs.js';
import { useLiveQueries } from '../../hooks/useLiveQuery.js';
import { buildRecordQuery } from '../../services/queries/descriptors.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';
import BugLinkRow from './BugLinkRow.js';

/** The run or checklist item that a bug came from, and the backlog item that it became. */
export default function BugLinks({ bug, backlogItemResult }) {
  const { projectId, sourceRunId, sourceChecklistItemId } = bug;
  const navigation = useNavigation();
  const [runResult, checklistItemResult, summaryResult] = useLiveQueries([
    buildRecordQuery(projectId, 'buildRuns', sourceRunId),
    buildRecordQuery(projectId, 'checklistItems', sourceChecklistItemId),
    buildSummaryQuery(projectId),
  ]);
  if (!sourceRunId && !sourceChecklistItemId && !backlogItemResult.data) return null;

  function getRunTitle(run) {
    const pipeline = summaryResult.data?.pipelines[run.pipelineId];
    return pipeline ? formatRunName(pipeline, run) : `Run #${run.number}`;
  }

  return (
    <>
      <SectionHeader title="Linked" />
      <RowGroup>
        {sourceRunId && (
          <BugLinkRow
            queryResult={runResult}
            noun="Build run"
            icon="hammer-outline"
            tone="danger"
            getTitle={getRunTitle}
            onOpen={({ id }) => navigation.navigate('BuildRun', { runId: id })}
          />
        )}
        {sourceChecklistItemId && (
          <BugLinkRow
            queryResult={checklistItemResult}
            noun="Checklist item"
            icon="checkbox-outline"
            tone="warning"
            getTitle={({ text }) => text}
            onOpen={({ id, checklistId }) =>
              navigation.navigate('Checklist', { checklistId, linkedItemId: id })
            }
          />
        )}
        {backlogItemResult.data && (
          <BugLinkRow
            queryResult={backlogItemResult}
            noun="Backlog item"
            icon="list-outline"
            tone="primary"
            getTitle={({ title }) => title}
            onOpen={({ id }) => navigation.navigate('BacklogItem', { itemId: id })}
          />
        )}
      </RowGroup>
    </>
  );
}
