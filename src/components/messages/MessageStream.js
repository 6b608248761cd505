import { useMemo, useRef, useState } from 'react';
import { useConversation } from '../../hooks/useConversation.js';
import { useMessages } from '../../hooks/useMessages.js';
import { useReactions } from '../../hooks/useReactions.js';
import { useReadMarking } from '../../hooks/useReadMarking.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { useUnreadCounts } from '../../hooks/useUnreadCounts.js';
import { buildMessageRows } from '../../utils/messageRows.js';
import ConversationFooter from './ConversationFooter.js';
import MessageActionsSheet from './MessageActionsSheet.js';
import MessageList from './MessageList.js';
import MessageRow from './MessageRow.js';

const LOADING_RESULT = { status: 'loading' };

/**
 * A conversation's messages, or `parentMessage` and its replies, with a composer. `layout` is that
 * of MessageList, and `header` scrolls above the messages.
 */
export default function MessageStream({
  conversationId,
  parentMessage,
  layout,
  header,
  emptyState,
  ...footerProps
}) {
  const stream = { conversationId, threadMessageId: parentMessage?.id ?? null };
  const { conversation, getMember } = useConversation(conversationId);
  const range = useMessages(stream);
  const { messages, firstUnreadId, isReadMarkLoaded } = range;
  const reactionsByMessageId = useReactions(stream, messages[0]?.createdAt);
  const unreadCounts = useUnreadCounts();
  const timeOptions = useTimeOptions();
  const listRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [editedMessage, setEditedMessage] = useState(null);
  useReadMarking(stream, range.latestMessages);

  const opensAtHeader = layout === 'comments';
  const headerTime = opensAtHeader ? timeOptions.currentTime : parentMessage?.createdAt;
  const rows = useMemo(
    () =>
      isReadMarkLoaded
        ? buildMessageRows(messages, { firstUnreadId, headerTime, timeOptions })
        : [],
    [firstUnreadId, headerTime, isReadMarkLoaded, messages, timeOptions],
  );

  const firstUnreadIndex = opensAtHeader ? -1 : rows.findIndex((row) => row.isFirstUnread);

  function renderRow(row) {
    const { id, replyCount } = row.message;
    return (
      <MessageRow
        {...row}
        reactionGroups={row.message.isDeleted ? undefined : reactionsByMessageId.get(id)}
        replyCount={parentMessage ? 0 : replyCount}
        unreadReplyCount={unreadCounts.find((entry) => entry.threadMessageId === id)?.count}
        canReact={!conversation.isArchived}
        getMember={getMember}
        onSelect={setSelectedMessage}
      />
    );
  }

  function scrollToLatest() {
    range.showLatest();
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  return (
    <>
      <MessageList
        // The list takes its initial position on mount, so it remounts once that position is known.
        key={opensAtHeader ? 'header' : `${rows.length > 0}/${firstUnreadId}`}
        listRef={listRef}
        layout={layout}
        olderResult={isReadMarkLoaded ? range.olderResult : LOADING_RESULT}
        newerResult={range.newerResult}
        rows={rows}
        initialRowIndex={firstUnreadIndex >= 0 ? firstUnreadIndex : undefined}
        renderRow={renderRow}
        header={
          header && (
            <>
              {parentMessage && renderRow(buildMessageRows([parentMessage], { timeOptions })[0])}
              {header}
            </>
          )
        }
        emptyState={emptyState}
        onJumpToLatest={scrollToLatest}
      />
      <ConversationFooter
        {...footerProps}
        stream={stream}
        editedMessage={editedMessage}
        onEditClose={() => setEditedMessage(null)}
        onSent={scrollToLatest}
      />
      {selectedMessage && (
        <MessageActionsSheet
          message={selectedMessage}
          reactionGroups={reactionsByMessageId.get(selectedMessage.id)}
          isInThread={Boolean(parentMessage)}
          onEdit={setEditedMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}
