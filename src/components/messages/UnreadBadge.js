import { useWindowDimensions, View } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { formatBadgeCount } from '../../utils/badgeCount.js';
import AppText from '../common/AppText.js';

const BADGE_HEIGHT = 20;

/** A blue badge shows what the stream adds to the tab's badge. A muted channel's other messages are gray. */
export default function UnreadBadge({ unreadCount: { count, mentionCount, isMuted } }) {
  const styles = useStyles();
  const minWidth = BADGE_HEIGHT * useWindowDimensions().fontScale;
  const hasMention = mentionCount > 0;
  const isSilent = isMuted && !hasMention;
  const countLabel = formatBadgeCount(isMuted && hasMention ? mentionCount : count);

  return (
    <View style={[styles.badge, isSilent && styles.silent, { minWidth }]}>
      <AppText variant="badge" color={isSilent ? 'textSecondary' : 'onPrimary'}>
        {hasMention ? `@ ${countLabel}` : countLabel}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  silent: { backgroundColor: colors.surfaceMuted },
}));
