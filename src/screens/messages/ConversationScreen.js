import { getDirectConversationId } from '../../../domain/conversations.js';
import ConversationDetail from '../../components/messages/ConversationDetail.js';
import { useSession } from '../../hooks/useSession.js';

export default function ConversationScreen({ route }) {
  const { userId } = useSession();
  const { conversationId, recipientId } = route.params ?? {};
  return (
    <ConversationDetail
      conversationId={conversationId ?? getDirectConversationId(userId, recipientId)}
    />
  );
}
