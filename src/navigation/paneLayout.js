import { getRouteDefinition } from './routes/index.js';

export function isTabBarVisible(routeName, { isTablet }) {
  const { isDetail, isFullScreen } = getRouteDefinition(routeName);
  return !isFullScreen && (isTablet || !isDetail);
}

/** Returns the index of the list route that is shown beside `routes[routeIndex]`, or -1. */
export function findListRouteIndex(routes, routeIndex, { hasTwoPanes }) {
  const index = routes
    .slice(0, routeIndex + 1)
    .findLastIndex(({ name }) => !getRouteDefinition(name).isDetail);
  const isList = index >= 0 && Boolean(getRouteDefinition(routes[index].name).detailPlaceholder);
  return hasTwoPanes && isList ? index : -1;
}

/** A screen belongs to the project that its own route names, or else the nearest route beneath it. */
export function findRouteProjectId(routes, routeIndex) {
  return routes.slice(1, routeIndex + 1).findLast(({ params }) => params?.projectId)?.params
    .projectId;
}
