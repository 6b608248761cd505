import { Children } from 'react';
import { View } from 'react-native';
import { useBottomInset, useContentInsets } from '../../hooks/useContentInsets.js';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

/** A screen's main buttons, within thumb reach. The last one is the widest. */
export default function ButtonBar({ notice, children }) {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const paddingBottom = SPACING.gap + useBottomInset();
  const buttons = Children.toArray(children);

  return (
    <View style={[styles.bar, { paddingHorizontal, paddingBottom }]}>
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 2, maxWidth: '100%' },
}));
