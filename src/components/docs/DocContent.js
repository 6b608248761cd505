import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import MarkdownView from '../markdown/MarkdownView.js';

/** A doc's title and body as readers see them. `children` scroll above the title. */
export default function DocContent({ doc: { title, body }, children }) {
  return (
    <MarkdownView
      source={body}
      title={title}
      header={
        <View style={styles.header}>
          {children}
          <AppText selectable role="heading" variant="tabTitle">
            {title || 'Untitled'}
          </AppText>
        </View>
      }
      emptyState={
        <AppText color="textSecondary" style={styles.emptyText}>
          This doc has no text yet.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  emptyText: { marginTop: SPACING.gap },
});
