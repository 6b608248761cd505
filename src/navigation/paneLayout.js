import { getRouteDefinition } from './routes/index.js';

function isListRoute(definition) {
  return Boolean(definition?.detailPlaceholder);
}

export function isTabBarVisible(routeName, { isTablet }) {
  const { isDetail, isFullScreen } = getRouteDefinition(routeName);
  return !isFullScreen && (isTablet || !isDetail);
}

/**
 * Returns the index of the list route that is shown beside `routes[routeIndex]`, or -1. A list at
 * the root of a tab stays beside every screen that it leads to; any other, beside detail routes only.
 */
export function findListRouteIndex(routes, routeIndex, { hasTwoPanes }) {
  const definitions = routes.slice(0, routeIndex + 1).map(({ name }) => getRouteDefinition(name));
  if (!hasTwoPanes || definitions.at(-1)?.isFullScreen) return -1;
  if (isListRoute(definitions[0])) return 0;

  const index = definitions.findLastIndex(({ isDetail }) => !isDetail);
  return isListRoute(definitions[index]) ? index : -1;
}

/** A screen belongs to the project that its own route names, or else the nearest route beneath it. */
export function findRouteProjectId(routes, routeIndex) {
  return routes.slice(1, routeIndex + 1).findLast(({ params }) => params?.projectId)?.params
    .projectId;
}
