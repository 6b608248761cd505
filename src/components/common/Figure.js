import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

/** A large figure with its caption on the same baseline. The caption wraps below when space is short. */
export default function Figure({ value, caption, variant = 'tileFigure' }) {
  return (
    <View style={styles.row}>
      <AppText variant={variant}>{value}</AppText>
      {Boolean(caption) && <AppText variant="secondary">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 7 },
});
