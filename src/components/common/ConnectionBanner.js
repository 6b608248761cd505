import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { selectLastReceivedAt } from '../../store/slices/queries.js';
import { createThemedStyles } from '../../theme/theme.js';
import { formatTimeOrDay } from '../../utils/dateFormat.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function ConnectionBanner({ style }) {
  const styles = useStyles();
  const timeOptions = useTimeOptions();
  const { hasLargeText, isNarrow } = useLayoutClass();
  const hasRoomForTime = !(hasLargeText && isNarrow);
  const lastReceivedAt = useSelector(selectLastReceivedAt);

  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={16} color="heroText" />
      <AppText variant="label" color="heroText">
        Offline
      </AppText>
      {lastReceivedAt > 0 && hasRoomForTime && (
        <AppText variant="secondary" color="heroText">
          · updated {formatTimeOrDay(lastReceivedAt, timeOptions)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    backgroundColor: colors.hero,
  },
}));
