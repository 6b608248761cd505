import { ScrollView, StyleSheet } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { SPACING } from '../../theme/metrics.js';

/** A screen's scrolling column of cards. `isWide` is for dashboards and grids. */
export default function ScrollContent({ isWide, style, children }) {
  const contentInsets = useContentInsets({ isWide });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentInsets, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.gap } });
