import { getRouteDefinition } from './routes/index.js';

/** Inserts the `listRoute` of the top route beneath it, if a deep link opened that route. */
function insertListRoute(state) {
  const route = state.routes.at(-1);
  const { listRoute } = getRouteDefinition(route.name);
  // React Navigation sets `path` only on a route that a link opened.
  if (!route.path || !listRoute) return state;

  const projectId = route.params?.projectId;
  const previousRoute = state.routes.at(-2);
  const isListOpen =
    previousRoute?.name === listRoute.name && previousRoute.params?.projectId === projectId;
  if (isListOpen) return state;

  const routes = [
    ...state.routes.slice(0, -1),
    { key: `${route.key}-list`, name: listRoute.name, params: { ...listRoute.params, projectId } },
    route,
  ];
  return { ...state, routes, index: routes.length - 1 };
}

/**
 * Extends `stackRouter` so that a linked detail route opens above its list. A list added in the
 * `linking` options would make a link reset the stack of a running app, with any open form.
 */
export function createDeepLinkRouter(stackRouter) {
  return {
    // A link that starts the app arrives as a partial state.
    getRehydratedState(state, options) {
      const nextState = stackRouter.getRehydratedState(state, options);
      return nextState === state ? state : insertListRoute(nextState);
    },
    getStateForAction(state, action, options) {
      const nextState = stackRouter.getStateForAction(state, action, options);
      const isRoutePushed = nextState?.routes.length > state.routes.length;
      return isRoutePushed ? insertListRoute(nextState) : nextState;
    },
  };
}
