import PipelineList from '../../components/builds/PipelineList.js';
import IconButton from '../../components/common/IconButton.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import StateMessage from '../../components/common/StateMessage.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';

export default function PipelinesScreen() {
  const canEditPipelines = usePermission('pipeline.write');
  const { openDetail } = useScreenFrame();

  const openNewPipeline = canEditPipelines ? () => openDetail('NewPipeline') : undefined;

  const emptyState = (
    <StateMessage
      icon="hammer-outline"
      title="No pipelines yet"
      message={
        canEditPipelines
          ? 'Connect your CI to watch builds, read logs and retry failed runs.'
          : 'Builds appear here once a manager connects the team’s CI.'
      }
      actionLabel="Add a pipeline"
      onAction={openNewPipeline}
    />
  );

  return (
    <Screen
      title="Builds"
      actions={
        canEditPipelines && <IconButton icon="add" label="Add pipeline" onPress={openNewPipeline} />
      }
    >
      <ScrollContent>
        <PipelineList emptyState={emptyState} />
      </ScrollContent>
    </Screen>
  );
}
