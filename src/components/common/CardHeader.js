import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

/** A card's label, with `children` such as a Badge at the far end. */
export default function CardHeader({ label, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="sectionLabel">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
