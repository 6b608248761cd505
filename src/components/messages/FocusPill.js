import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isFocusActive } from '../../../domain/pushPolicy.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useProfile } from '../../hooks/useProfile.js';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import Badge from '../common/Badge.js';
import Touchable from '../common/Touchable.js';

/** Shows that Focus or quiet hours are suppressing pushes, and opens their settings. */
export default function FocusPill() {
  const navigation = useNavigation();
  const profile = useProfile().data;
  const currentTime = useCurrentTime();
  if (!profile || !isFocusActive(profile, currentTime)) return null;

  return (
    <Touchable
      accessibilityHint="Opens your Focus settings"
      onPress={() => navigation.navigate('AccountTab', { screen: 'Account', pop: true })}
      style={styles.target}
    >
      <Badge icon="moon" tone="accent" label={profile.focusOn ? 'Focus on' : 'Quiet hours'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 2 },
});
