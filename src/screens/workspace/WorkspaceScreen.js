import PipelineList from '../../components/builds/PipelineList.js';
import Columns from '../../components/common/Columns.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import ProjectPill from '../../components/workspace/ProjectPill.js';
import RecentlyUpdated from '../../components/workspace/RecentlyUpdated.js';
import SearchButton from '../../components/workspace/SearchButton.js';
import WorkspaceTiles from '../../components/workspace/WorkspaceTiles.js';
import WorkspaceTilesSkeleton from '../../components/workspace/WorkspaceTilesSkeleton.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';

export default function WorkspaceScreen() {
  const { isTablet } = useLayoutClass();
  const summaryResult = useLiveQuery(buildSummaryQuery(useCurrentProject().id));
  const hasPipelines = Object.keys(summaryResult.data?.pipelines ?? {}).length > 0;

  return (
    <Screen isWide title="Workspace" actions={<ProjectPill />}>
      <ScrollContent isWide>
        <SearchButton />
        <QueryBoundary queryResult={summaryResult} skeleton={<WorkspaceTilesSkeleton />}>
          <WorkspaceTiles summary={summaryResult.data} />
        </QueryBoundary>
        <Columns>
          <RecentlyUpdated />
          {isTablet && hasPipelines && <PipelineList />}
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
