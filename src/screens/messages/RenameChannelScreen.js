import { channelSchema } from '../../../domain/conversations.js';
import { hasPermission } from '../../../domain/permissions.js';
import RoleRestrictedScreen from '../../components/common/RoleRestrictedScreen.js';
import FormLoadingScreen from '../../components/forms/FormLoadingScreen.js';
import FormScreen from '../../components/forms/FormScreen.js';
import ChannelNameField from '../../components/messages/ChannelNameField.js';
import { useConversation } from '../../hooks/useConversation.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';

const TITLE = 'Rename channel';

export default function RenameChannelScreen({ route, navigation }) {
  const { conversationId } = route.params;
  const { queryResult, title, role } = useConversation(conversationId);
  const callFunction = useCallFunction();
  if (queryResult.status !== 'ready') {
    return <FormLoadingScreen title={TITLE} queryResult={queryResult} />;
  }
  if (!hasPermission(role, 'channel.write')) return <RoleRestrictedScreen title={TITLE} />;

  async function handleSubmit(fields) {
    await callFunction('renameChannel', { ...fields, conversationId });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      schema={channelSchema}
      initialValues={{ title }}
      onSubmit={handleSubmit}
    >
      <ChannelNameField />
    </FormScreen>
  );
}
