import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { parseConversationId } from '../../../domain/conversations.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { selectUnsentMessageEntries } from '../../store/messageEntries.js';
import { formatClockTime } from '../../utils/dateFormat.js';
import ChangeRequestCard from '../changeRequests/ChangeRequestCard.js';
import AppText from '../common/AppText.js';
import DeliveryStatus from './DeliveryStatus.js';
import MessageAuthor, { AVATAR_COLUMN_WIDTH } from './MessageAuthor.js';
import MessageBubble from './MessageBubble.js';
import MessageResponses from './MessageResponses.js';
import UnreadDivider from './UnreadDivider.js';

/** Takes a row of buildMessageRows. Every prop keeps its identity while the message is unchanged. */
function MessageRow({
  message,
  dayLabel,
  isFirstUnread,
  isGroupStart,
  isGroupEnd,
  getMember,
  onSelect,
  ...responseProps
}) {
  const isOwn = message.authorId === useSession().userId;
  const timeLabel = formatClockTime(message.createdAt, useServices());
  const unsentEntry = useSelector((state) =>
    selectUnsentMessageEntries(state).findLast(({ recordId }) => recordId === message.id),
  );
  const { projectId } = parseConversationId(message.conversationId);

  return (
    <View>
      {Boolean(dayLabel) && (
        <AppText role="heading" variant="sectionLabel" isCentered style={styles.day}>
          {dayLabel}
        </AppText>
      )}
      {isFirstUnread && <UnreadDivider />}
      <View style={isGroupStart ? styles.groupStart : styles.continuation}>
        {isGroupStart && !isOwn && (
          <MessageAuthor
            message={message}
            author={getMember(message.authorId)}
            timeLabel={timeLabel}
          />
        )}
        <View style={isOwn ? styles.ownContent : styles.otherContent}>
          <MessageBubble
            message={unsentEntry?.record ?? message}
            isOwn={isOwn}
            getMember={getMember}
            onSelect={unsentEntry ? undefined : onSelect}
          />
          {Boolean(message.changeRequestId && projectId) && (
            <View style={styles.card}>
              <ChangeRequestCard projectId={projectId} changeRequestId={message.changeRequestId} />
            </View>
          )}
          <View style={styles.footer}>
            <MessageResponses message={message} {...responseProps} />
            {isOwn && isGroupEnd && !unsentEntry && (
              <AppText variant="secondary" style={styles.time}>
                {timeLabel}
              </AppText>
            )}
          </View>
          {unsentEntry && <DeliveryStatus entry={unsentEntry} />}
        </View>
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  day: { paddingTop: 18 },
  groupStart: { paddingTop: 13 },
  continuation: { paddingTop: 4 },
  otherContent: { alignItems: 'flex-start', marginLeft: AVATAR_COLUMN_WIDTH, marginRight: '10%' },
  ownContent: { alignItems: 'flex-end', marginLeft: '20%' },
  card: { width: 280, maxWidth: '100%', marginTop: 4 },
  footer: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  time: { marginTop: 3 },
});
