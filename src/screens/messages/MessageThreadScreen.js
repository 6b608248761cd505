import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/text.js';
import Divider from '../../components/common/Divider.js';
import IconButton from '../../components/common/IconButton.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import SectionHeader from '../../components/common/SectionHeader.js';
import EmptyThread from '../../components/messages/EmptyThread.js';
import MessagesSkeleton from '../../components/messages/MessagesSkeleton.js';
import MessageStream from '../../components/messages/MessageStream.js';
import { useConversation } from '../../hooks/useConversation.js';
import { combineQueryResults, useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildMessageQuery } from '../../services/queries/messages.js';
import { SPACING } from '../../theme/metrics.js';

export default function MessageThreadScreen({ route, navigation }) {
  const { conversationId, messageId } = route.params;
  const { queryResult: conversationResult, title, projectName } = useConversation(conversationId);
  const parentResult = useLiveQuery(buildMessageQuery(conversationId, messageId));
  const replyCount = parentResult.data?.replyCount;

  return (
    <Screen
      isFullBleed
      title="Thread"
      subtitle={[title, projectName].filter(Boolean).join(' · ')}
      actions={
        conversationResult.status === 'ready' && (
          <IconButton
            icon="chatbubbles-outline"
            label="Open conversation"
            onPress={() => navigation.popTo('Conversation', { conversationId })}
          />
        )
      }
    >
      <QueryBoundary
        queryResult={combineQueryResults([conversationResult, parentResult])}
        skeleton={
          <ScrollContent>
            <MessagesSkeleton />
          </ScrollContent>
        }
      >
        <MessageStream
          layout="thread"
          conversationId={conversationId}
          parentMessage={parentResult.data}
          placeholder="Reply in thread"
          header={
            <>
              <Divider style={styles.divider} />
              <SectionHeader
                title={replyCount ? formatCount(replyCount, 'reply', 'replies') : 'Replies'}
              />
            </>
          }
          emptyState={<EmptyThread message="No replies yet." />}
        />
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ divider: { marginTop: SPACING.gutter } });
