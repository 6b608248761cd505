import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useInitialScrollCorrection } from '../../hooks/useInitialScrollCorrection.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import IconButton from '../common/IconButton.js';
import QueryBoundary from '../common/QueryBoundary.js';
import TextButton from '../common/TextButton.js';
import MessagesSkeleton from './MessagesSkeleton.js';

// Within this fraction of the list's height from the end, the list follows new messages.
const END_THRESHOLD = 0.25;

/**
 * A virtualized list of message rows, oldest first. A `chat` opens at its end and loads older pages
 * on scroll. A `thread` or `comments` layout opens at `header`, and loads them on request.
 * `olderResult` and `newerResult` are those of useMessages.
 */
export default function MessageList({
  listRef,
  layout,
  olderResult,
  newerResult,
  rows,
  initialRowIndex,
  renderRow,
  header,
  emptyState,
  onJumpToLatest,
}) {
  const styles = useStyles();
  const { paddingHorizontal, paddingTop } = useContentInsets();
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const { correctScroll, stopCorrection } = useInitialScrollCorrection(listRef, {
    initialRowIndex,
    lastRowId: rows.at(-1)?.message.id,
  });
  const { hasMore, loadMore } = olderResult;
  // Following the end while newer pages load would scroll past each of them.
  const followsNewMessages = layout !== 'comments' && !newerResult?.hasMore;

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isBeyondThreshold = distanceToEnd > END_THRESHOLD * layoutMeasurement.height;
    setIsAwayFromEnd(isBeyondThreshold);
    // A screen reader scrolls without a drag.
    if (isBeyondThreshold) stopCorrection();
  }

  // FlashList ignores the container's bottom padding when it aligns a short list to the bottom.
  function renderItem({ item, index }) {
    return <View style={index === rows.length - 1 && styles.lastRow}>{renderRow(item)}</View>;
  }

  return (
    <View style={[styles.container, layout !== 'comments' && styles.bordered]}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderItem}
        keyExtractor={({ message }) => message.id}
        initialScrollIndex={initialRowIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: layout === 'chat',
          autoscrollToBottomThreshold: followsNewMessages ? END_THRESHOLD : undefined,
        }}
        onStartReached={layout === 'chat' ? loadMore : undefined}
        onStartReachedThreshold={0.5}
        onEndReached={newerResult?.loadMore}
        onScroll={handleScroll}
        onScrollBeginDrag={stopCorrection}
        onContentSizeChange={layout === 'chat' && rows.length > 0 ? correctScroll : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingTop }}
        ListHeaderComponent={
          header && (
            <>
              {header}
              {hasMore && <TextButton label="Show earlier messages" onPress={loadMore} />}
            </>
          )
        }
        ListEmptyComponent={
          <QueryBoundary queryResult={olderResult} skeleton={<MessagesSkeleton />}>
            {emptyState}
          </QueryBoundary>
        }
      />
      {isAwayFromEnd && rows.length > 0 && (
        <IconButton
          icon="arrow-down"
          label="Jump to latest"
          size={20}
          onPress={onJumpToLatest}
          style={[styles.jumpButton, { right: paddingHorizontal }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  bordered: { borderTopWidth: 1, borderColor: colors.border },
  lastRow: { paddingBottom: SPACING.card },
  jumpButton: {
    position: 'absolute',
    bottom: SPACING.card,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
