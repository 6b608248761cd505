import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import BottomBar from './BottomBar.js';

/** A screen's main buttons, within thumb reach. The last one is the widest. */
export default function ButtonBar({ notice, isWide, children }) {
  const buttons = Children.toArray(children);

  return (
    <BottomBar isWide={isWide}>
      {notice}
      <View style={styles.buttons}>
        {buttons.map((button, index) => (
          <View
            key={button.key}
            style={index === buttons.length - 1 ? styles.mainButton : styles.button}
          >
            {button}
          </View>
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 2, maxWidth: '100%' },
});
