import { StackRouter } from '@react-navigation/native';
import { createDeepLinkRouter } from './deepLinkRouter.js';
import { getRouteDefinition, ROUTES } from './routes/index.js';

const ROUTER_OPTIONS = {
  routeNames: ROUTES.map(({ name }) => name),
  routeParamList: {},
  routeGetIdList: {},
};
const DOC_LINK = { name: 'Doc', path: 'docs/outage' };
const router = createDeepLinkRouter(StackRouter({}));

function navigateFromStack(routeNames, payload) {
  const routes = routeNames.map((name) => ({ name }));
  const state = router.getRehydratedState({ routes }, ROUTER_OPTIONS);
  return router.getStateForAction(state, { type: 'NAVIGATE', payload }, ROUTER_OPTIONS).routes;
}

test.each([
  ['keeps an open form', ['Workspace', 'BugEditor'], ['Workspace', 'BugEditor', 'Docs', 'Doc']],
  ['reuses its open list', ['Workspace', 'Docs'], ['Workspace', 'Docs', 'Doc']],
  ['reuses its open screen', ['Workspace', 'Search', 'Doc'], ['Workspace', 'Search', 'Doc']],
])('a link %s', (description, routeNames, expectedNames) => {
  expect(navigateFromStack(routeNames, DOC_LINK).map(({ name }) => name)).toEqual(expectedNames);
});

test('the list opens in the project that the link names', () => {
  const routes = navigateFromStack(['Workspace', 'Docs'], {
    ...DOC_LINK,
    params: { projectId: 'alpha' },
  });

  expect(routes.at(-2)).toMatchObject({ name: 'Docs', params: { projectId: 'alpha' } });
});

test('navigation without a link inserts no list', () => {
  expect(navigateFromStack(['Workspace'], { name: 'Doc' })).toHaveLength(2);
});

test.each(ROUTES.filter(({ listRoute }) => listRoute))(
  '$name names a list route',
  ({ listRoute }) => {
    expect(getRouteDefinition(listRoute.name)).toHaveProperty('detailPlaceholder');
  },
);
