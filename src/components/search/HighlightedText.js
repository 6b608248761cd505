import { Text } from 'react-native';
import { splitByMatches } from '../../../domain/searchHighlights.js';
import { createThemedStyles } from '../../theme/theme.js';
import { FONTS } from '../../theme/typography.js';

/** Spans for the inside of an AppText, with the words of `query` marked. */
export default function HighlightedText({ text, query }) {
  const styles = useStyles();
  return splitByMatches(text, query).map((segment, index) => (
    <Text key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: FONTS.semibold,
    color: colors.warningText,
    backgroundColor: colors.warningTint,
  },
}));
