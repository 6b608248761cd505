import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildConversationQuery } from '../../services/queries/messages.js';
import { SPACING } from '../../theme/metrics.js';
import SectionHeader from '../common/SectionHeader.js';
import EmptyThread from './EmptyThread.js';
import MessageStream from './MessageStream.js';

/**
 * Fills a Screen with a record's `header`, its comments and a composer. `isAboveButtonBar` leaves
 * the bottom safe area to the Screen's buttons.
 */
export default function ConversationView({
  conversationId,
  header,
  placeholder,
  isAboveButtonBar,
}) {
  const messageCount = useLiveQuery(buildConversationQuery(conversationId)).data?.messageCount;

  return (
    <MessageStream
      layout="comments"
      conversationId={conversationId}
      placeholder={placeholder}
      isAboveButtonBar={isAboveButtonBar}
      header={
        <>
          {header}
          <SectionHeader
            title={messageCount ? `Comments · ${messageCount}` : 'Comments'}
            style={styles.title}
          />
        </>
      }
      emptyState={
        <EmptyThread message="No comments yet. Ask a question or add what others should know." />
      }
    />
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.gap } });
