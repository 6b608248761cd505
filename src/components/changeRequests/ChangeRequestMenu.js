import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import { useSendMessage } from '../../hooks/useSendMessage.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { withdrawChangeRequest } from '../../services/changeRequests.js';
import MenuButton from '../common/MenuButton.js';
import ChannelPickerSheet from '../messages/ChannelPickerSheet.js';

const SHARE_MESSAGE = 'Please take a look at this change request.';

export default function ChangeRequestMenu({ changeRequest }) {
  const { id: changeRequestId, proposerId, status, title } = changeRequest;
  const navigation = useNavigation();
  const { database } = useServices();
  const { userId } = useSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const sendMessage = useSendMessage();
  const [isSharing, setIsSharing] = useState(false);
  const canShare = usePermission('channel.post');
  const canEdit =
    usePermission('changeRequest.propose') && proposerId === userId && status === 'open';

  const [handleWithdraw] = useOnlineAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this request?',
      message: 'It stays visible with its comments, but can’t be reopened or decided.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) await withdrawChangeRequest(database, changeRequest);
  });

  function handleShare({ id: conversationId, title: channelTitle }) {
    sendMessage({ conversationId, body: SHARE_MESSAGE, changeRequestId });
    showToast({
      message: `Shared to ${channelTitle}`,
      actionLabel: 'View',
      onAction: () => navigation.navigate('Conversation', { conversationId }),
    });
  }

  return (
    <>
      <MenuButton
        title={title}
        items={[
          canShare && {
            label: 'Share to a channel',
            icon: 'chatbubbles-outline',
            onPress: () => setIsSharing(true),
          },
          canEdit && {
            label: 'Edit request',
            icon: 'create-outline',
            onPress: () => navigation.navigate('ChangeRequestEditor', { changeRequestId }),
          },
          canEdit && {
            label: 'Withdraw request',
            icon: 'arrow-undo-outline',
            isDestructive: true,
            onPress: handleWithdraw,
          },
        ]}
      />
      {isSharing && (
        <ChannelPickerSheet onSelect={handleShare} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}
