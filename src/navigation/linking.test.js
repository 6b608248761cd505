import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { createFakeDevice } from '../../tests/support/fakeDevice.js';
import { createLinkingOptions } from './linking.js';
import { AUTH_ROUTES } from './routes/auth.js';
import { ROUTES } from './routes/index.js';

const PARAMETER_PATTERN = /:(\w+)\??/g;
const OPTIONAL_PARAMETER_PATTERN = /\/:\w+\?/g;

const { signedIn, signedOut } = createLinkingOptions(createFakeDevice());

function resolveRoute(path, { config }) {
  const linkPath = path.replace(PARAMETER_PATTERN, 'sample-$1');
  return findFocusedRoute(getStateFromPath(linkPath, config));
}

test.each(['name', 'path'])('no two routes have the same %s', (propertyName) => {
  const values = [...ROUTES, ...AUTH_ROUTES].map((route) => route[propertyName]);

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test.each(ROUTES)('$path opens $name', ({ name, path }) => {
  expect(resolveRoute(path, signedIn).name).toBe(name);
});

test.each(ROUTES.filter(({ path }) => path.includes('?')))(
  '$path opens $name without its optional parameter',
  ({ name, path }) => {
    expect(resolveRoute(path.replace(OPTIONAL_PARAMETER_PATTERN, ''), signedIn).name).toBe(name);
  },
);

test.each(AUTH_ROUTES)('$path opens $name while signed out', ({ name, path }) => {
  expect(resolveRoute(path, signedOut).name).toBe(name);
});

test('a link passes its path and query parameters to the route', () => {
  expect(resolveRoute('builds/runs/run-7?projectId=alpha', signedIn).params).toEqual({
    runId: 'run-7',
    projectId: 'alpha',
  });
});
