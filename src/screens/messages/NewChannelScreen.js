import { useState } from 'react';
import { useSelector } from 'react-redux';
import { projectChannelSchema } from '../../../domain/conversations.js';
import { hasPermission } from '../../../domain/permissions.js';
import RoleRestrictedScreen from '../../components/common/RoleRestrictedScreen.js';
import FormLoadingScreen from '../../components/forms/FormLoadingScreen.js';
import FormScreen from '../../components/forms/FormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import ChannelNameField from '../../components/messages/ChannelNameField.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';
import { useOwnMemberships, useOwnProjects } from '../../hooks/useOwnProjects.js';
import { useServices } from '../../hooks/useServices.js';
import { selectSelectedProjectId } from '../../store/slices/projectSelection.js';

const TITLE = 'New channel';

function canCreateChannel({ role }) {
  return hasPermission(role, 'channel.write');
}

export default function NewChannelScreen({ navigation }) {
  const callFunction = useCallFunction();
  const [channelKey] = useState(useServices().database.generateId);
  const membershipsResult = useOwnMemberships();
  const projects = useOwnProjects().filter(canCreateChannel);
  const selectedProjectId = useSelector(selectSelectedProjectId);
  if (membershipsResult.status !== 'ready') {
    return <FormLoadingScreen title={TITLE} queryResult={membershipsResult} />;
  }

  const projectIds = membershipsResult.data
    .filter(canCreateChannel)
    .map(({ projectId }) => projectId);
  if (projectIds.length === 0) return <RoleRestrictedScreen title={TITLE} />;
  const projectId = projectIds.includes(selectedProjectId) ? selectedProjectId : projectIds[0];

  async function handleSubmit(fields) {
    const { conversationId } = await callFunction('createChannel', { ...fields, channelKey });
    navigation.replace('Conversation', { conversationId });
  }

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Create channel"
      schema={projectChannelSchema}
      initialValues={{ title: '', projectId }}
      onSubmit={handleSubmit}
    >
      <ChannelNameField />
      {projects.length > 1 && (
        <SelectField
          name="projectId"
          label="Project"
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormScreen>
  );
}
