import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useLogLines } from '../../hooks/useLogLines.js';
import { TEXT_STYLES } from '../../theme/typography.js';
import LogLine from './LogLine.js';
import LogLoadError from './LogLoadError.js';
import LogSkeleton from './LogSkeleton.js';

const CHARACTER_WIDTH = TEXT_STYLES.code.fontSize * 0.61;
// The line number and the row's padding.
const GUTTER_COLUMN_COUNT = 12;
// A much wider text view exceeds the largest texture that a phone draws, so a longer line wraps.
const MAX_UNWRAPPED_COLUMN_COUNT = 300;

function calculateUnwrappedWidth(lines, fontScale) {
  const maxLength = lines.reduce((length, line) => Math.max(length, line.text.length), 0);
  const columnCount = Math.min(maxLength, MAX_UNWRAPPED_COLUMN_COUNT) + GUTTER_COLUMN_COUNT;
  return columnCount * CHARACTER_WIDTH * fontScale;
}

/** Opens at `initialLineNumber` and loads further chunks as the user scrolls. */
export default function LogLineList({
  run,
  initialLineNumber,
  selectedLineNumber,
  errorLineNumbers,
  searchText,
  isWrapped,
}) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  // With large text, three wrapped lines would push the initial line out of view.
  const precedingLineCount = useLayoutClass().hasLargeText ? 1 : 3;
  const [topLineNumber, setTopLineNumber] = useState(initialLineNumber - precedingLineCount);
  const { lines, queryResult, loadEarlierLines, loadLaterLines } = useLogLines(
    run,
    initialLineNumber,
  );
  const hasLoadFailed = !['ready', 'loading'].includes(queryResult.status);
  if (!lines) {
    return hasLoadFailed ? (
      <LogLoadError subject="The log" queryResult={queryResult} />
    ) : (
      <LogSkeleton />
    );
  }

  const width = isWrapped ? '100%' : calculateUnwrappedWidth(lines, fontScale);

  function handleViewableItemsChanged({ viewableItems }) {
    if (viewableItems[0]?.item) setTopLineNumber(viewableItems[0].item.lineNumber);
  }

  function renderLine({ item: line }) {
    return (
      <LogLine
        line={line}
        digitCount={String(run.log.lineCount).length}
        searchText={searchText}
        isError={errorLineNumbers.includes(line.lineNumber)}
        isSelected={line.lineNumber === selectedLineNumber}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        scrollEnabled={!isWrapped}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.columns, { width }]}
      >
        <View style={styles.list}>
          <FlashList
            // Row heights depend on the width, so a new width reopens the list at its top line.
            key={`${isWrapped}/${windowWidth}`}
            testID="log-lines"
            tabIndex={0}
            nestedScrollEnabled
            data={lines}
            renderItem={renderLine}
            keyExtractor={(line) => String(line.lineNumber)}
            initialScrollIndex={lines.findIndex((line) => line.lineNumber >= topLineNumber)}
            onViewableItemsChanged={handleViewableItemsChanged}
            onStartReached={loadEarlierLines}
            onEndReached={loadLaterLines}
            indicatorStyle="white"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.lines}
          />
        </View>
      </ScrollView>
      {hasLoadFailed && <LogLoadError subject="More lines" queryResult={queryResult} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { minWidth: '100%' },
  list: { flex: 1 },
  // Keeps the last line in view if a card that loads later shortens the list.
  lines: { paddingBottom: 100 },
});
