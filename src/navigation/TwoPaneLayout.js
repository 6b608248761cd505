import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useLayoutClass } from '../hooks/useLayoutClass.js';
import { LIST_PANE_WIDTH } from '../theme/metrics.js';
import { createThemedStyles } from '../theme/theme.js';
import { findListRouteIndex } from './paneLayout.js';
import RouteScreen from './RouteScreen.js';
import { StackContext } from './stackContext.js';

/**
 * On a tablet in landscape, shows the current list route beside the stack. The stack keeps its
 * position in the tree, so rotation never remounts an open detail screen.
 */
export default function TwoPaneLayout({ tab, state: { routes, index }, descriptors, children }) {
  const styles = useStyles();
  const listRoute = routes[findListRouteIndex(routes, index, useLayoutClass())];
  const stack = useMemo(() => ({ tab, routes }), [tab, routes]);

  return (
    <StackContext value={stack}>
      <View style={styles.panes}>
        {listRoute && (
          <View key={listRoute.key} style={styles.listPane}>
            <NavigationContext value={descriptors[listRoute.key].navigation}>
              <NavigationRouteContext value={listRoute}>
                <RouteScreen
                  isListPane
                  route={listRoute}
                  navigation={descriptors[listRoute.key].navigation}
                />
              </NavigationRouteContext>
            </NavigationContext>
          </View>
        )}
        <View style={styles.stackPane}>{children}</View>
      </View>
    </StackContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  stackPane: { flex: 1 },
}));
