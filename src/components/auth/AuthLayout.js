import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import Logo from '../common/Logo.js';

// Keeps the submit button below the focused field above the keyboard.
const FOCUSED_FIELD_OFFSET = 110;

export default function AuthLayout({ title, message, onBack, footer, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const { isTablet } = useLayoutClass();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isTablet && styles.centered,
          { paddingBottom: bottom + SPACING.gutter },
        ]}
      >
        <View style={styles.column}>
          <Logo />
          <View style={styles.heading}>
            <AppText role="heading" variant="pageTitle">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </View>
        {footer}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 52, justifyContent: 'center', paddingHorizontal: 6 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 24,
    paddingTop: 8,
    paddingHorizontal: 24,
  },
  centered: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: 420, gap: SPACING.gutter },
  heading: { gap: 6, marginBottom: 10 },
});
