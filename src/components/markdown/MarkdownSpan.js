import { Platform, Text } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import { FONTS } from '../../theme/typography.js';

/** `type` is the AST node's. */
export default function MarkdownSpan({ type, children }) {
  return <Text style={useStyles()[type]}>{children}</Text>;
}

const useStyles = createThemedStyles((colors) => ({
  strong: { fontFamily: FONTS.semibold },
  // iOS does not slant a font that has no italic face, so it uses the system's.
  em: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  s: { textDecorationLine: 'line-through' },
  code_inline: { fontFamily: FONTS.monospace, fontSize: 13, backgroundColor: colors.border },
}));
