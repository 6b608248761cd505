import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';

export default function EmptyThread({ message }) {
  return (
    <AppText color="textSecondary" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 2, paddingVertical: SPACING.gap },
});
