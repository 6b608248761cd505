import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayoutClass } from '../hooks/useLayoutClass.js';
import { useNewEventCount } from '../hooks/useNewEventCount.js';
import { useToastClearance } from '../hooks/useToastClearance.js';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount.js';
import { TAB_BAR_HEIGHT } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { isTabBarVisible } from './paneLayout.js';
import TabBarButton from './TabBarButton.js';
import { TABS } from './tabs.js';

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const layoutClass = useLayoutClass();
  const badgeCounts = { MessagesTab: useUnreadMessageCount(), InboxTab: useNewEventCount() };
  const focusedRouteName =
    getFocusedRouteNameFromRoute(state.routes[state.index]) ?? TABS[state.index].rootRouteName;
  const isVisible = isTabBarVisible(focusedRouteName, layoutClass);
  const handleLayout = useToastClearance(isVisible);
  if (!isVisible) return null;

  function handleTabPress(route) {
    // The stack of an already focused tab answers this event by returning to its root.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      style={[
        styles.bar,
        { minHeight: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarButton
          key={route.key}
          tab={TABS[index]}
          index={index}
          tabCount={TABS.length}
          badgeCount={badgeCounts[route.name]}
          isSelected={index === state.index}
          onPress={() => handleTabPress(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
