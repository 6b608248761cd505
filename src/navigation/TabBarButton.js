import { View } from 'react-native';
import AppText from '../components/common/AppText.js';
import Icon from '../components/common/Icon.js';
import Tab from '../components/common/Tab.js';
import { useLayoutClass } from '../hooks/useLayoutClass.js';
import { RADII } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { formatBadgeCount } from '../utils/badgeCount.js';

// Like the platforms' own tab bars, the labels keep their size; iOS enlarges one on a long press.
export default function TabBarButton({ tab, badgeCount = 0, isSelected, ...tabProps }) {
  const styles = useStyles();
  const { isNarrow } = useLayoutClass();
  const color = isSelected ? 'text' : 'textSecondary';

  return (
    <Tab
      isSelected={isSelected}
      aria-label={
        badgeCount > 0 ? `${tab.label}, ${formatBadgeCount(badgeCount)} unread` : tab.label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      style={styles.button}
      {...tabProps}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <AppText
              variant="tabLabel"
              color="onPrimary"
              isCentered
              allowFontScaling={false}
              style={styles.badge}
            >
              {formatBadgeCount(badgeCount)}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        allowFontScaling={false}
        style={isNarrow && styles.narrowLabel}
      >
        {tab.label}
      </AppText>
    </Tab>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  narrowLabel: { fontSize: 10 },
  badgeAnchor: { position: 'absolute', top: -4, left: 15, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 18,
    overflow: 'hidden',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.danger,
  },
}));
