import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import TextButton from './TextButton.js';

export default function SectionHeader({ title, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="sectionLabel" style={styles.title}>
        {title}
      </AppText>
      {onAction && <TextButton label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 10,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
  // The touch target overlaps the gaps around the header instead of making it taller.
  action: { marginVertical: -12 },
});
