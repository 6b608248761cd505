import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app.js';
import { createTestChangeRequest, decideTestChangeRequest } from '../support/changeRequests.js';
import { createTestMember, createTestProject } from '../support/clients.js';

let project;
let engineer;
let changeRequest;
beforeEach(async () => {
  project = await createTestProject();
  engineer = await createTestMember(project, 'engineer');
  changeRequest = await createTestChangeRequest(engineer, project.projectId);
});

test('an engineer has no Approve button on an open request', async () => {
  renderApp(await createTestMember(project, 'engineer'), {
    path: `change-requests/${changeRequest.id}`,
  });

  await screen.findByText('Waiting for a manager’s decision.');

  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('a manager approves a request', async () => {
  renderApp(project.manager, { path: 'workspace' });

  await pressButton(/Change Requests/);
  await pressButton(/Add a provider/);
  await pressButton('Approve');
  await pressButton('Approve change');

  await screen.findByText('Change request approved');
  expect(await screen.findByText('Approved by Ana Manager')).toBeOnTheScreen();
});

test('the approval appears in the engineer’s Inbox', async () => {
  await decideTestChangeRequest(project.manager, changeRequest);

  renderApp(engineer, { path: 'inbox' });

  expect(await screen.findByRole('button', { name: /Change request approved/ })).toBeOnTheScreen();
});
