import { formatCount } from '../../../domain/text.js';
import { useConversation } from '../../hooks/useConversation.js';
import ChangeRequestCard from '../changeRequests/ChangeRequestCard.js';
import QueryBoundary from '../common/QueryBoundary.js';
import Screen from '../common/Screen.js';
import ScrollContent from '../common/ScrollContent.js';
import ConversationMenu from './ConversationMenu.js';
import ConversationView from './ConversationView.js';
import EmptyConversation from './EmptyConversation.js';
import MessagesSkeleton from './MessagesSkeleton.js';
import MessageStream from './MessageStream.js';

const PLACEHOLDERS_BY_KIND = { announcement: 'Write an announcement', thread: 'Message the team' };
// A longer title would wrap, and enlarge the empty composer.
const MAX_PLACEHOLDER_TITLE_LENGTH = 16;

function getPlaceholder(kind, title = '') {
  if (kind in PLACEHOLDERS_BY_KIND) return PLACEHOLDERS_BY_KIND[kind];
  return title.length > MAX_PLACEHOLDER_TITLE_LENGTH ? 'Write a message' : `Message ${title}`;
}

/** A whole screen for a conversation of any kind. */
export default function ConversationDetail({ conversationId }) {
  const { queryResult, conversation, title, projectName, role, members } =
    useConversation(conversationId);
  const { kind, projectId, parentType, parentId } = conversation;
  const isReady = queryResult.status === 'ready';
  const isChangeRequestThread = parentType === 'change_request';
  const screenTitle = isChangeRequestThread ? 'Comments' : title;
  const subtitle = projectId
    ? [projectName, members.length > 0 && formatCount(members.length, 'member')]
        .filter(Boolean)
        .join(' · ')
    : members[0].jobTitle;

  return (
    <Screen
      isFullBleed={!isChangeRequestThread}
      title={isReady ? screenTitle : 'Conversation'}
      subtitle={isReady && subtitle}
      actions={
        isReady && <ConversationMenu conversation={conversation} title={title} role={role} />
      }
    >
      <QueryBoundary
        queryResult={queryResult}
        skeleton={
          <ScrollContent>
            <MessagesSkeleton />
          </ScrollContent>
        }
      >
        {isChangeRequestThread ? (
          <ConversationView
            conversationId={conversationId}
            header={<ChangeRequestCard projectId={projectId} changeRequestId={parentId} />}
            placeholder="Add a comment"
          />
        ) : (
          <MessageStream
            layout="chat"
            conversationId={conversationId}
            placeholder={getPlaceholder(kind, title)}
            emptyState={<EmptyConversation kind={kind} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
