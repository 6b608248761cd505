import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import TextButton from '../common/TextButton.js';

export default function AuthFooter({ prompt, actionLabel, onAction }) {
  return (
    <View style={styles.footer}>
      <AppText color="textSecondary">{prompt}</AppText>
      <TextButton label={actionLabel} variant="rowTitle" onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
  },
});
