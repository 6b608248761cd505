import { useNavigation } from '@react-navigation/native';
import { getGeneralChannelId, getRecipientId } from '../../../domain/conversations.js';
import { hasPermission } from '../../../domain/permissions.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useIsMuted } from '../../hooks/useIsMuted.js';
import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { setConversationMuted } from '../../services/readMarks.js';
import MenuButton from '../common/MenuButton.js';

function useChannelItems({ id: conversationId, projectId, isArchived }, role) {
  const navigation = useNavigation();
  const services = useServices();
  const { userId } = useSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isMuted = useIsMuted(conversationId);
  const canWrite = hasPermission(role, 'channel.write');

  const [toggleMuted] = useOnlineAction(async () => {
    await setConversationMuted(services, { userId, conversationId, isMuted: !isMuted });
    showToast({ message: isMuted ? 'Channel unmuted' : 'Muted. Mentions still notify you.' });
  });
  const [toggleArchived] = useOnlineAction(async () => {
    const isConfirmed =
      isArchived ||
      (await requestConfirmation({
        title: 'Archive this channel?',
        message: 'Everyone can still read it, but nobody can post until it’s restored.',
        confirmLabel: 'Archive',
      }));
    if (isConfirmed) {
      await services.callFunction('setChannelArchived', {
        conversationId,
        isArchived: !isArchived,
      });
    }
  });

  return [
    {
      label: isMuted ? 'Unmute channel' : 'Mute channel',
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: toggleMuted,
    },
    canWrite && {
      label: 'Rename channel',
      icon: 'create-outline',
      onPress: () => navigation.navigate('RenameChannel', { conversationId }),
    },
    canWrite &&
      conversationId !== getGeneralChannelId(projectId) && {
        label: isArchived ? 'Restore channel' : 'Archive channel',
        icon: 'archive-outline',
        onPress: toggleArchived,
      },
  ];
}

export default function ConversationMenu({ conversation, title, role }) {
  const { navigate } = useNavigation();
  const { userId } = useSession();
  const channelItems = useChannelItems(conversation, role);
  const { kind, projectId, isArchived } = conversation;

  const items = [
    kind === 'direct' &&
      !isArchived && {
        label: 'View profile',
        icon: 'person-outline',
        onPress: () => navigate('MemberProfile', { userId: getRecipientId(conversation, userId) }),
      },
    kind !== 'direct' && {
      label: 'Members',
      icon: 'people-outline',
      onPress: () => navigate('Members', { projectId }),
    },
    ...(kind === 'channel' ? channelItems : []),
  ];
  return <MenuButton title={title} label="Conversation menu" items={items} />;
}
