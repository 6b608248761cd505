import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useCopyLog } from '../../hooks/useCopyLog.js';
import { useLogSearch } from '../../hooks/useLogSearch.js';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles, ThemeContext, useTheme } from '../../theme/theme.js';
import Notice from '../common/Notice.js';
import LogLineList from './LogLineList.js';
import LogSearchBar from './LogSearchBar.js';
import LogToolbar from './LogToolbar.js';

const MIN_LINE_AREA_HEIGHT = 170;

function describeMatchPosition({ matchCount, isSearching, error }, selectedIndex) {
  if (isSearching) return 'Searching…';
  if (error) return '';
  if (matchCount === 0) return 'No matches';
  return [selectedIndex + 1, matchCount].map((count) => count.toLocaleString('en-US')).join(' of ');
}

function describeErrorPosition(errorCount, selectedIndex) {
  return errorCount > 0 ? `Error ${selectedIndex + 1} of ${errorCount}` : '';
}

/**
 * Fills the remaining height. It opens at a failed run's first error, and otherwise at the end. With
 * `onExpand` it is part of a scrolling screen, where it has a minimum height.
 */
export default function LogViewer({
  run,
  searchText,
  onSearchTextChange,
  onSearchFocusChange,
  onExpand,
}) {
  const styles = useStyles();
  const { heroTheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const search = useLogSearch(run, searchText);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isWrapped, setIsWrapped] = useState(true);

  const errorLineNumbers = run.status === 'failed' ? run.log.errorLineNumbers : [];
  // Consecutive error lines count as one error.
  const errorStartLines = errorLineNumbers.filter(
    (number) => !errorLineNumbers.includes(number - 1),
  );
  const targetLines = searchText ? search.lineNumbers : errorStartLines;
  const selectedIndex = requestedIndex < targetLines.length ? requestedIndex : 0;
  const shownLineNumber = targetLines[selectedIndex] ?? errorStartLines[0] ?? run.log.lineCount;
  const copyLog = useCopyLog(run, shownLineNumber);

  function handleSearchTextChange(text) {
    setRequestedIndex(0);
    onSearchTextChange(text);
  }

  function handleStep(offset) {
    setRequestedIndex((selectedIndex + offset + targetLines.length) % targetLines.length);
  }

  return (
    <ThemeContext value={heroTheme}>
      <View style={styles.viewer}>
        <LogSearchBar
          lineCount={run.log.lineCount - run.log.omittedLineCount}
          searchText={searchText}
          positionText={
            searchText
              ? describeMatchPosition(search, selectedIndex)
              : describeErrorPosition(errorStartLines.length, selectedIndex)
          }
          isStepEnabled={targetLines.length > 1}
          onSearchTextChange={handleSearchTextChange}
          onSearchFocusChange={onSearchFocusChange}
          onStep={handleStep}
        />
        {search.error && (
          <Notice
            tone="danger"
            message={getErrorMessage(search.error)}
            actionLabel="Search again"
            onAction={search.retry}
          />
        )}
        <View
          style={[styles.lineArea, onExpand && { minHeight: MIN_LINE_AREA_HEIGHT * fontScale }]}
        >
          <View style={styles.lines}>
            <LogLineList
              key={shownLineNumber}
              run={run}
              initialLineNumber={shownLineNumber}
              selectedLineNumber={targetLines[selectedIndex]}
              errorLineNumbers={errorLineNumbers}
              searchText={searchText}
              isWrapped={isWrapped}
            />
          </View>
        </View>
        <LogToolbar
          isWrapped={isWrapped}
          onWrapChange={setIsWrapped}
          onCopy={copyLog}
          onExpand={onExpand}
        />
      </View>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.terminalBorder,
    backgroundColor: colors.terminal,
  },
  lineArea: { flexGrow: 1 },
  // Out of flow, so that the lines never set the height of a scrolling parent.
  lines: { position: 'absolute', top: 6, right: 0, bottom: 0, left: 0 },
}));
