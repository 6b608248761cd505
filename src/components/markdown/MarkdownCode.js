import { ScrollView, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText.js';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';

export default function MarkdownCode({ code }) {
  const styles = useStyles();
  const copyText = useCopyText();

  return (
    <View style={styles.block}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        <AppText selectable variant="code" color="terminalText">
          {code}
        </AppText>
      </ScrollView>
      <IconButton
        icon="copy-outline"
        label="Copy code"
        size={17}
        color="terminalTextSecondary"
        onPress={() => copyText(code)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.terminalBorder,
    backgroundColor: colors.terminal,
  },
  content: { padding: 12 },
}));
