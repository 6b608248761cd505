import { useWindowDimensions, View } from 'react-native';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../domain/builds/logChunks.js';
import { formatCount } from '../../../domain/text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import SearchInput from '../common/SearchInput.js';

const LONG_PLACEHOLDER_MIN_WIDTH = 380;
// With less space than this, the position wraps below the input.
const MIN_INPUT_WIDTH = 120;

/** `onStep(-1 | 1)` moves between matches, or between errors when there is no search text. */
export default function LogSearchBar({
  lineCount,
  searchText,
  positionText,
  isStepEnabled,
  onSearchTextChange,
  onSearchFocusChange,
  onStep,
}) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const label = `Search ${formatCount(lineCount, 'line')}`;
  const noun = searchText ? 'match' : 'error';
  useAnnouncement(positionText);

  return (
    <View style={styles.bar}>
      <SearchInput
        aria-label={label}
        placeholder={width >= LONG_PLACEHOLDER_MIN_WIDTH ? label : 'Search'}
        value={searchText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        onChangeText={onSearchTextChange}
        onFocus={() => onSearchFocusChange?.(true)}
        onBlur={() => onSearchFocusChange?.(false)}
        style={[styles.input, { flexBasis: MIN_INPUT_WIDTH * fontScale }]}
      />
      <View style={styles.position}>
        <AppText
          variant="label"
          color={searchText ? 'terminalTextSecondary' : 'dangerText'}
          isTabular
          style={!isStepEnabled && styles.lastElement}
        >
          {positionText}
        </AppText>
        {isStepEnabled && (
          <>
            <IconButton
              icon="chevron-up"
              size={20}
              label={`Previous ${noun}`}
              onPress={() => onStep(-1)}
            />
            <IconButton
              icon="chevron-down"
              size={20}
              label={`Next ${noun}`}
              onPress={() => onStep(1)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.terminalBorder,
  },
  input: { flexGrow: 1, minWidth: 0, backgroundColor: colors.transparent },
  position: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
  lastElement: { paddingRight: 12 },
}));
