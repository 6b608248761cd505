import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { SPACING } from '../../theme/metrics.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import QueryBoundary from '../common/QueryBoundary.js';
import DesignGridSkeleton from './DesignGridSkeleton.js';
import DesignTile from './DesignTile.js';

const CELL_PADDING = SPACING.gap / 2;
// Anchoring would push a tile that is inserted at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized grid, so only the thumbnails near the viewport are loaded. */
export default function DesignGrid({ queryResult, emptyState }) {
  const { pane, openDetail, selectedParams } = useScreenFrame();
  const { isTablet, hasLargeText } = useLayoutClass();
  const { paddingHorizontal, paddingBottom } = useContentInsets({ isWide: true });
  const timeOptions = useTimeOptions();
  const maxColumnCount = isTablet && pane === 'single' ? 3 : 2;
  const columnCount = hasLargeText ? maxColumnCount - 1 : maxColumnCount;

  function renderTile({ item }) {
    return (
      <View style={styles.cell}>
        <DesignTile
          designItem={item}
          caption={formatRelativeTime(item.updatedAt, timeOptions)}
          isSelected={item.id === selectedParams.designItemId}
          onPress={() => openDetail('Design', { designItemId: item.id })}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={queryResult.data ?? []}
      numColumns={columnCount}
      renderItem={renderTile}
      keyExtractor={({ id }) => id}
      onEndReached={queryResult.loadMore}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: paddingHorizontal - CELL_PADDING,
        paddingBottom,
      }}
      ListEmptyComponent={
        <QueryBoundary
          queryResult={queryResult}
          skeleton={<DesignGridSkeleton columnCount={columnCount} style={styles.cell} />}
        >
          {emptyState}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, padding: CELL_PADDING } });
