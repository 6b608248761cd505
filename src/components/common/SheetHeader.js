import { View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function SheetHeader({ title, titleRef, onClose }) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.handle} />
      <View style={styles.row}>
        <AppText
          ref={titleRef}
          role="heading"
          variant="header"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close" size={22} color="textSecondary" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: 4,
    paddingVertical: 2,
  },
  title: { flex: 1, minWidth: 0, marginVertical: SPACING.gap },
}));
