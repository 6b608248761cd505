import { useState } from 'react';
import { newPipelineSchema } from '../../../domain/builds/pipelines.js';
import PipelineFields from '../../components/builds/PipelineFields.js';
import WebhookDetails from '../../components/builds/WebhookDetails.js';
import Notice from '../../components/common/Notice.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import RoleRestrictedScreen from '../../components/common/RoleRestrictedScreen.js';
import Screen from '../../components/common/Screen.js';
import FormScreen from '../../components/forms/FormScreen.js';
import { useCurrentProject, usePermission } from '../../hooks/useCurrentProject.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { buildPipelineQuery } from '../../services/queries/builds.js';

/** The form, and then the new token. The token stays in this screen's state, out of route params. */
export default function NewPipelineScreen({ navigation }) {
  const projectId = useCurrentProject().id;
  const canEditPipelines = usePermission('pipeline.write');
  const callFunction = useCallFunction();
  const [pipelineId] = useState(useServices().database.generateId);
  const [token, setToken] = useState(null);
  const pipelineResult = useLiveQuery(token && buildPipelineQuery(projectId, pipelineId));

  async function handleSubmit(fields) {
    const response = await callFunction('createPipeline', { ...fields, projectId, pipelineId });
    setToken(response.token);
  }

  if (!canEditPipelines) return <RoleRestrictedScreen title="New pipeline" />;
  if (token) {
    return (
      <Screen
        title="Connect your CI"
        subtitle={pipelineResult.data?.name}
        buttons={[{ label: 'Done', onPress: navigation.goBack }]}
      >
        <QueryBoundary queryResult={pipelineResult}>
          {(pipeline) => <WebhookDetails pipeline={pipeline} initialToken={token} />}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <FormScreen
      title="New pipeline"
      submitLabel="Create pipeline"
      schema={newPipelineSchema}
      initialValues={newPipelineSchema.getDefault()}
      onSubmit={handleSubmit}
    >
      <PipelineFields isNew />
      <Notice message="Next, you get a webhook address and a token to enter in your CI." />
    </FormScreen>
  );
}
