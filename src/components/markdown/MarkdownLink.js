import { use } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import { isSafeLink } from '../../utils/markdownLinks.js';
import { MarkdownContext } from './markdownContext.js';

/** A link that is not safe to open is shown as plain text. */
export default function MarkdownLink({ url, children }) {
  const styles = useStyles();
  const { openLink } = use(MarkdownContext);
  if (!isSafeLink(url) || children.length === 0) return children;

  return (
    <Text role="link" onPress={() => openLink(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { color: colors.primaryText, textDecorationLine: 'underline' },
}));
