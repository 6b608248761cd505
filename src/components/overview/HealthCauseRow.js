import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { describeHealthCause, HEALTH_STATUSES } from '../../config/health.js';
import { TONES } from '../../theme/colors.js';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

export default function HealthCauseRow({ cause }) {
  const navigation = useNavigation();
  const { text, icon, routeName, routeParams } = describeHealthCause(cause);

  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate(routeName, routeParams)}
      style={styles.row}
    >
      <Icon name={icon} size={17} color={TONES[HEALTH_STATUSES[cause.status].tone].text} />
      <AppText numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
