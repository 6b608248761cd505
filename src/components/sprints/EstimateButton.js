import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { formatEstimate } from '../../utils/sprintFormat.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

export default function EstimateButton({ item, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Estimate ${item.title}`}
      accessibilityHint={formatEstimate(item.points)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.box}>
        <AppText variant="label">{item.points || '–'}</AppText>
        <Icon name="chevron-down" size={12} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', paddingLeft: 8, paddingRight: SPACING.card },
  box: {
    minWidth: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 5,
    borderRadius: RADII.iconBox,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
