import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  restartApp,
} from '../support/app.js';
import { createTestMember } from '../support/clients.js';
import { createProjectWithDoc } from '../support/docs.js';
import { createUnreachableServices } from '../support/unreachableServices.js';

let projectId;
let manager;
let docId;
beforeEach(async () => {
  ({ projectId, manager, docId } = await createProjectWithDoc());
});

function restartOffline(services, path) {
  return restartApp(services, { ...createUnreachableServices(services), path });
}

test('a doc written offline is listed under its type at once', async () => {
  const { device } = renderApp(manager, { path: 'docs' });
  await pressControl('radio', /^Specs/);
  await screen.findByText('No matches');
  act(() => device.setIsOnline(false));

  await pressButton('New doc');
  await fillField('Title', 'Saved cards');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Saved cards' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Saved cards' })).toHaveTextContent(
    /Spec · Pending/,
  );
});

test('the list downloads no doc bodies', async () => {
  const subscribeToQuery = jest.spyOn(manager.database, 'subscribeToQuery');
  renderApp(manager, { path: 'docs' });

  await screen.findByRole('button', { name: 'Outage' });

  const collectionPaths = subscribeToQuery.mock.calls.map(([{ collectionPath }]) => collectionPath);
  expect(collectionPaths).toContain(`projects/${projectId}/docListings`);
  expect(collectionPaths).not.toContain(`projects/${projectId}/docs`);
});

test('a doc that was opened is searchable after an offline start', async () => {
  const services = renderApp(manager, { path: `docs/${docId}` });
  await screen.findByText('Drain the queue.');

  await restartOffline(services, 'docs');
  await fillField('Search docs', 'workers');

  expect(await screen.findByRole('button', { name: /Restart the workers/ })).toBeOnTheScreen();
});

test('a doc that only a search loaded is readable after an offline start', async () => {
  const services = renderApp(manager, { path: 'docs?query=workers' });
  await screen.findByRole('button', { name: /Restart the workers/ });

  await restartOffline(services, `docs/${docId}`);

  expect(await screen.findByText('Drain the queue.')).toBeOnTheScreen();
});

test('clearing a filter that hides every match keeps the search', async () => {
  renderApp(manager, { path: 'docs?query=workers&filter=spec' });

  await pressButton('Clear filter');

  expect(await screen.findByRole('button', { name: /Restart the workers/ })).toBeOnTheScreen();
});

test('a deleted doc is removed from the list', async () => {
  renderApp(manager, { path: 'docs' });

  await pressButton('Outage');
  await pressButton('More actions');
  await pressButton('Delete doc');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No docs yet')).toBeOnTheScreen();
});

test('a stakeholder reads a doc with no control to edit it', async () => {
  renderApp(await createTestMember({ projectId, manager }, 'stakeholder'), {
    path: `docs/${docId}`,
  });

  await screen.findByText('Drain the queue.');

  expect(screen.queryByRole('button', { name: 'Edit doc' })).not.toBeOnTheScreen();
});
