import { CommonActions } from '@react-navigation/native';
import { createElement, use, useState } from 'react';
import ErrorBoundary from '../components/common/ErrorBoundary.js';
import StateMessage from '../components/common/StateMessage.js';
import ProjectScope from '../components/projects/ProjectScope.js';
import { useLayoutClass } from '../hooks/useLayoutClass.js';
import { ScreenFrameContext } from '../hooks/useScreenFrame.js';
import { findListRouteIndex, findRouteProjectId, isTabBarVisible } from './paneLayout.js';
import { getRouteDefinition } from './routes/index.js';
import { StackContext } from './stackContext.js';

/** Keeps the first `routeCount` routes of the stack and appends `newRoutes`. */
function replaceRoutesAfter(navigation, routeCount, newRoutes) {
  navigation.dispatch((state) => {
    const routes = [...state.routes.slice(0, routeCount), ...newRoutes];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

// A link to another record updates the open route's params, and must not reuse the screen's state.
function getRecordKey({ params = {} }) {
  return Object.keys(params)
    .filter((name) => name.endsWith('Id'))
    .map((name) => params[name])
    .join();
}

/** Renders one route's screen inside its frame, error boundary and project. */
export default function RouteScreen({ route, navigation, isListPane = false }) {
  const { tab, routes } = use(StackContext);
  const layoutClass = useLayoutClass();
  const { getComponent, detailPlaceholder, isOutsideProject } = getRouteDefinition(route.name);
  const [routeIndex] = useState(() => routes.findIndex(({ key }) => key === route.key));
  const listRouteIndex = findListRouteIndex(routes, routeIndex, layoutClass);
  if (listRouteIndex === routeIndex && !isListPane) {
    return <StateMessage tone="neutral" {...detailPlaceholder} />;
  }

  const stackPane = listRouteIndex >= 0 ? 'detail' : 'single';
  const isFirstInPane = routeIndex === 0 || routeIndex === listRouteIndex + 1;
  const frame = {
    pane: isListPane ? 'list' : stackPane,
    hasTabBar: isTabBarVisible(route.name, layoutClass),
    goBack: isFirstInPane ? undefined : () => replaceRoutesAfter(navigation, routeIndex, []),
    openDetail: (name, params) =>
      replaceRoutesAfter(navigation, routeIndex + 1, [{ name, params }]),
    selectedParams: (isListPane && routes[routeIndex + 1]?.params) || {},
  };
  const screen = createElement(getComponent(), { route, navigation });

  return (
    <ScreenFrameContext value={frame}>
      <ErrorBoundary key={getRecordKey(route)} onBack={frame.goBack}>
        {isOutsideProject ? (
          screen
        ) : (
          <ProjectScope
            projectId={findRouteProjectId(routes, routeIndex)}
            tabTitle={routeIndex === 0 ? tab.label : undefined}
          >
            {screen}
          </ProjectScope>
        )}
      </ErrorBoundary>
    </ScreenFrameContext>
  );
}
