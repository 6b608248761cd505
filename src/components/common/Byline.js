import { StyleSheet, View } from 'react-native';
import { isolateTextParts } from '../../utils/textDirection.js';
import AppText from './AppText.js';
import Badge from './Badge.js';

/** The line above a detail's title: a `badge` of `{ label, icon, tone }`, then who and when. */
export default function Byline({ badge: { label, icon, tone }, text }) {
  return (
    <View style={styles.row}>
      <Badge label={label} icon={icon} tone={tone} />
      <AppText variant="secondary" style={styles.text}>
        {isolateTextParts(text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
