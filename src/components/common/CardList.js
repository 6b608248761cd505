import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import Divider from './Divider.js';
import ListSkeleton from './ListSkeleton.js';
import QueryBoundary from './QueryBoundary.js';
import SectionHeader from './SectionHeader.js';

// Anchoring would push a row that is inserted at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

function flattenSection({ key, items, ...headerProps }) {
  const rows = items.map((item, index) => ({
    key: `${key}/${item.id}`,
    type: 'item',
    sectionKey: key,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return headerProps.title && rows.length > 0
    ? [{ key, type: 'header', headerProps }, ...rows]
    : rows;
}

/**
 * A screen's virtualized list, drawn as cards of rows. It shows `queryResult.data`, or `sections` of
 * `{ key, title, actionLabel, onAction, items }`, and loads the next page of a usePagedQuery result.
 * `header` stays in place through the loading, error and empty states.
 */
export default function CardList({
  queryResult = { status: 'ready' },
  sections,
  renderItem,
  header,
  footer,
  emptyState,
  isWide,
  drawDistance,
}) {
  const styles = useStyles();
  const contentInsets = useContentInsets({ isWide });
  const rows = (sections ?? [{ key: 'all', items: queryResult.data ?? [] }]).flatMap(
    flattenSection,
  );

  function renderRow({ item: row }) {
    if (row.type === 'header') {
      return <SectionHeader {...row.headerProps} style={styles.sectionHeader} />;
    }
    return (
      <View style={[styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow]}>
        {!row.isFirst && <Divider isInset />}
        {renderItem(row.item, row.sectionKey)}
      </View>
    );
  }

  return (
    <FlashList
      data={queryResult.status === 'ready' ? rows : []}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      drawDistance={drawDistance}
      onEndReached={queryResult.loadMore}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentInsets]}
      ListHeaderComponent={
        <View style={styles.block}>
          {header}
          {/* Adds a gap only if the header renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary queryResult={queryResult} skeleton={<ListSkeleton />}>
          {emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        <View style={styles.block}>
          {queryResult.isLoadingMore && <ListSkeleton rowCount={2} />}
          {footer}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  block: { gap: SPACING.gap },
  sectionHeader: { paddingBottom: SPACING.gap },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
