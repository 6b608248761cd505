import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/text.js';
import { formatTimeOrDay } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import UnreadBadge from './UnreadBadge.js';

/** The layout of every row in the Messages list. `caption` follows the title, such as a project's name. */
export default function StreamRow({
  title,
  caption,
  preview,
  isDraft,
  isMuted,
  time,
  timeOptions,
  unreadCount,
  ...rowProps
}) {
  const timeLabel = time && formatTimeOrDay(time, timeOptions);
  const labelParts = [
    title,
    caption,
    isMuted && 'muted',
    unreadCount && `${unreadCount.count} unread`,
    unreadCount?.mentionCount && formatCount(unreadCount.mentionCount, 'mention'),
    isDraft ? `Draft: ${preview}` : preview,
    timeLabel,
  ];

  return (
    <ListRow
      {...rowProps}
      aria-label={labelParts.filter(Boolean).join(', ')}
      titleLineCount={1}
      title={
        <>
          {title}
          {Boolean(caption) && <AppText variant="secondary">{`  ${caption}`}</AppText>}
        </>
      }
      subtitle={
        <>
          {isDraft && (
            <AppText variant="secondary" color="dangerText">
              {'Draft: '}
            </AppText>
          )}
          {preview}
        </>
      }
      trailing={
        <View style={styles.trailing}>
          <AppText variant="caption">{timeLabel}</AppText>
          {unreadCount && <UnreadBadge unreadCount={unreadCount} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: 'stretch', alignItems: 'flex-end', gap: 3 },
});
