import { findListRouteIndex } from './paneLayout.js';

function findListRouteName(routeNames, layoutClass = { hasTwoPanes: true }) {
  const routes = routeNames.map((name) => ({ name }));
  return routeNames[findListRouteIndex(routes, routes.length - 1, layoutClass)];
}

test.each([
  [['Workspace', 'Docs'], 'Docs'],
  [['Workspace', 'Docs', 'Doc', 'DocEditor'], 'Docs'],
  [['Inbox', 'Risks'], 'Inbox'],
  [['Inbox', 'Budget', 'SpendEditor'], 'Inbox'],
  [['Inbox', 'Backlog', 'BacklogItem'], 'Inbox'],
])('the list pane of %j shows %s', (routeNames, expectedName) => {
  expect(findListRouteName(routeNames)).toBe(expectedName);
});

test.each([
  [['Overview', 'Risks', 'RiskEditor']],
  [['Overview', 'Backlog', 'Sprints']],
  [['Inbox', 'BuildRun', 'BuildLog']],
])('%j has no list pane', (routeNames) => {
  expect(findListRouteName(routeNames)).toBeUndefined();
});

test('a window without two panes has no list pane', () => {
  expect(findListRouteName(['Inbox', 'BuildRun'], { hasTwoPanes: false })).toBeUndefined();
});
