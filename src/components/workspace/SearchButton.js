import { useNavigation } from '@react-navigation/native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** Looks like a search input, and opens the search screen. */
export default function SearchButton() {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={styles.button}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <AppText color="textSecondary" numberOfLines={1} style={styles.label}>
        Search docs, items and bugs
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
