import { useNavigation } from '@react-navigation/native';
import { pipelineSettingsSchema } from '../../../domain/builds/pipelines.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useCallFunction, useOnlineAction } from '../../hooks/useOnlineAction.js';
import Notice from '../common/Notice.js';
import SectionHeader from '../common/SectionHeader.js';
import FormScreen from '../forms/FormScreen.js';
import SwitchField from '../forms/SwitchField.js';
import TextField from '../forms/TextField.js';
import PipelineFields from './PipelineFields.js';

function describeAuthorization(pipeline, retryUrl) {
  if (!pipeline.hasRetryAuthorization) {
    return 'Sent as the Authorization header, and stored encrypted.';
  }
  return retryUrl.trim() === pipeline.retryUrl
    ? 'A value is saved. Leave this empty to keep it.'
    : 'Changing the address clears the saved value. Enter it again.';
}

export default function PipelineSettingsForm({ title, pipeline, isDefault }) {
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const callFunction = useCallFunction();
  const { id: pipelineId, name, defaultBranch, workflowName, retryUrl } = pipeline;

  const [deletePipeline] = useOnlineAction(async () => {
    await callFunction('deletePipeline', { projectId, pipelineId });
    navigation.popTo('Pipelines', { projectId });
  });

  async function handleSubmit(fields) {
    await callFunction('updatePipeline', { ...fields, projectId, pipelineId });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      schema={pipelineSettingsSchema}
      initialValues={{
        ...pipelineSettingsSchema.getDefault(),
        name,
        defaultBranch,
        workflowName,
        retryUrl,
      }}
      deletion={{
        label: 'Delete pipeline',
        title: 'Delete this pipeline?',
        message: 'Its runs and logs will be removed for everyone, and its token will stop working.',
        onConfirm: deletePipeline,
      }}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <PipelineFields />
          <TextField
            name="workflowName"
            label="GitHub workflow"
            placeholder="Optional"
            hint="If empty, the first workflow that reports is used. Others are ignored."
            autoCapitalize="none"
            autoCorrect={false}
          />
          {isDefault ? (
            <Notice message="This is the default pipeline. When it fails, the project is off track." />
          ) : (
            <SwitchField
              name="isDefault"
              label="Make this the default"
              hint="When the default pipeline fails, the project is off track."
            />
          )}
          <SectionHeader title="Retries" />
          <TextField
            name="retryUrl"
            label="Retry address"
            placeholder="https://…/runs/{runId}/retry"
            hint="Retry posts here, filling in {runId}, {number}, {attempt} and {commit}. Keep secrets out of the address."
            inputMode="url"
            isWrapping
            autoCapitalize="none"
            autoCorrect={false}
            nextFieldName="retryAuthorization"
          />
          <TextField
            name="retryAuthorization"
            label="Authorization"
            placeholder="Bearer …"
            hint={describeAuthorization(pipeline, values.retryUrl)}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            submitsForm
          />
        </>
      )}
    </FormScreen>
  );
}
