import { ScrollView, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText.js';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';

export default function MarkdownCode({ code, language }) {
  const styles = useStyles();
  const copyText = useCopyText();

  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <AppText variant="sectionLabel" color="terminalTextSecondary" style={styles.language}>
          {language ?? 'Code'}
        </AppText>
        <IconButton
          icon="copy-outline"
          label="Copy code"
          size={17}
          color="terminalTextSecondary"
          onPress={() => copyText(code)}
        />
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        <AppText selectable variant="code" color="terminalText">
          {code}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.terminalBorder,
    backgroundColor: colors.terminal,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  language: { flex: 1 },
  content: { paddingHorizontal: 12, paddingBottom: 12 },
}));
