import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';

export default function MarkdownQuote({ children }) {
  return <View style={useStyles().quote}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    gap: 8,
    paddingLeft: 12,
    paddingVertical: 2,
    borderLeftWidth: 3,
    borderColor: colors.primary,
  },
}));
