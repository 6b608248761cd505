import { getProjectThreadId } from '../../../domain/conversations.js';
import ConversationDetail from '../../components/messages/ConversationDetail.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';

export default function ProjectThreadScreen() {
  return <ConversationDetail conversationId={getProjectThreadId(useCurrentProject().id)} />;
}
