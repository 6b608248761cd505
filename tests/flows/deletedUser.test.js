import { screen } from '@testing-library/react-native';
import { getDirectConversationId } from '../../domain/conversations.js';
import { renderApp } from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { createAttributedWork } from '../support/featureActivity.js';

let user;
let teammate;

beforeAll(async () => {
  const project = await createTestProject();
  teammate = project.manager;
  user = await createTestMember(project, 'manager');
  await createAttributedWork({ projectId: project.projectId, user, teammate });
  await user.callFunction('deleteAccount', {});
});

test.each([
  ['assignee', 'backlog/item/item'],
  ['proposer', 'change-requests/proposed'],
  ['approver', 'change-requests/approved'],
  ['reporter', 'bugs/bug'],
  ['doc editor', 'docs/doc'],
  ['direct-message partner', 'messages'],
])('a deleted %s shows as "Deleted user" at %s', async (description, path) => {
  renderApp(teammate, { path });

  expect((await screen.findAllByText(/Deleted user/))[0]).toBeOnTheScreen();
});

test('a conversation with a deleted user keeps their messages', async () => {
  renderApp(teammate, {
    path: `conversation/${getDirectConversationId(user.userId, teammate.userId)}`,
  });

  expect(await screen.findByRole('heading', { name: 'Deleted user' })).toBeOnTheScreen();
  expect(await screen.findByText('About the tax')).toBeOnTheScreen();
});
