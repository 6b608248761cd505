import { memo } from 'react';
import { Text, View } from 'react-native';
import { splitLogLine } from '../../../domain/builds/logChunks.js';
import { formatCount } from '../../../domain/text.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';

/** `digitCount` is that of the log's last line number, which aligns the column. */
function LogLine({ line, digitCount, searchText, isError, isSelected }) {
  const styles = useStyles();
  const { lineNumber, text, omittedLineCount } = line;

  return (
    <View>
      {omittedLineCount > 0 && (
        <AppText variant="label" color="highlight" isCentered style={styles.omission}>
          {formatCount(omittedLineCount, 'line')} left out: logs are kept up to 20 MB
        </AppText>
      )}
      <View
        accessible
        role="group"
        aria-label={`${isError ? 'Error on line' : 'Line'} ${lineNumber}: ${text}`}
        style={[styles.row, isSelected && styles.selectedRow, isError && styles.errorRow]}
      >
        <AppText variant="code" color="terminalTextSecondary">
          {String(lineNumber).padStart(digitCount, '\u00a0')}
        </AppText>
        <AppText
          selectable
          variant="code"
          color={isError ? 'terminalError' : 'terminalText'}
          style={styles.text}
        >
          {splitLogLine(text, searchText).map((part, index) =>
            part.isMatch ? (
              <Text key={index} style={isSelected ? styles.selectedMatch : styles.match}>
                {part.text}
              </Text>
            ) : (
              part.text
            ),
          )}
        </AppText>
      </View>
    </View>
  );
}

export default memo(LogLine);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 12 },
  selectedRow: { backgroundColor: colors.terminalBorder },
  errorRow: { backgroundColor: colors.terminalErrorTint },
  text: { flex: 1, minWidth: 0 },
  match: { color: colors.highlight, textDecorationLine: 'underline' },
  selectedMatch: { color: colors.onHighlight, backgroundColor: colors.highlight },
  omission: { padding: 10, backgroundColor: colors.terminalBorder },
}));
