import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { getChangeRequestThreadId } from '../../domain/conversations.js';
import { fillField, pressButton, pressDialogButton, renderApp } from '../support/app.js';
import {
  createProjectWithChangeRequest,
  createTestChangeRequest,
  decideTestChangeRequest,
  editTestChangeRequest,
  fetchChangeRequest,
} from '../support/changeRequests.js';
import { createTestMember, createTestProject, getTestDate } from '../support/clients.js';
import { fetchSummary, waitForDocuments } from '../support/queries.js';

async function createOpenRequest() {
  const project = await createProjectWithChangeRequest({ costMinor: 250_000 });
  return { ...project, path: `change-requests/${project.changeRequest.id}` };
}

test('a new proposal shows the forecast before and after its cost', async () => {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'spend', {
    date: getTestDate(),
    amountMinor: 400_000,
    category: 'Staff',
  });
  renderApp(manager, { path: 'change-requests' });

  await pressButton('Propose a change');
  await fillField('Title', 'Add a provider');
  await fillField('Cost', '2,500');
  await pressButton('Propose');

  expect(await screen.findByText('$10,500 · over budget')).toBeOnTheScreen();
  expect(screen.getByText('$8,000')).toBeOnTheScreen();
});

test('proposing offline shows the offline error and keeps the form', async () => {
  const { manager } = await createTestProject();
  const { device } = renderApp(manager, { path: 'change-requests/edit' });
  await fillField('Title', 'Add a provider');

  act(() => device.setIsOnline(false));
  await pressButton('Propose');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Add a provider');
});

test('the proposer edits an open request', async () => {
  const { engineer, path } = await createOpenRequest();
  renderApp(engineer, { path });

  await pressButton('More actions');
  await pressButton('Edit request');
  await fillField('Extra days', '-3');
  await pressButton('Save');

  expect(await screen.findByText('−3 days')).toBeOnTheScreen();
});

test('the proposer withdraws an open request', async () => {
  const { engineer, path } = await createOpenRequest();
  renderApp(engineer, { path });

  await pressButton('More actions');
  await pressButton('Withdraw request');
  await pressDialogButton('Withdraw');

  expect(await screen.findByText('Withdrawn by Mina Engineer')).toBeOnTheScreen();
});

test('a sole manager’s own request needs another manager', async () => {
  const { projectId, manager } = await createTestProject();
  const { id } = await createTestChangeRequest(manager, projectId);

  renderApp(manager, { path: `change-requests/${id}` });

  expect(await screen.findByText('Needs another manager')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('approving offline shows the offline error', async () => {
  const { manager, path } = await createOpenRequest();
  const { device } = renderApp(manager, { path });
  await screen.findByRole('button', { name: 'Approve' });

  act(() => device.setIsOnline(false));
  await pressButton('Approve');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('approving can record the cost as one-time spend', async () => {
  const { projectId, manager, path } = await createOpenRequest();
  renderApp(manager, { path });

  await pressButton('Approve');
  const spendSwitch = await screen.findByRole('switch', { name: 'Record the cost as spend' });
  await act(async () => fireEvent(spendSwitch, 'valueChange', true));
  await pressButton('Approve change');

  await screen.findByText('Cost, recorded as spend');
  expect(await fetchSummary(manager, projectId)).toMatchObject({ oneTimeSpentMinor: 250_000 });
});

test('a request edited during review is decided only after its new version is shown', async () => {
  const { manager, engineer, changeRequest, path } = await createOpenRequest();
  renderApp(manager, { path });
  await pressButton('Approve');
  await fillField('Reason', 'Worth it');

  await editTestChangeRequest(engineer, changeRequest, { costMinor: 900_000 });
  await screen.findByRole('alert', { name: /Mina Engineer has just edited this request/ });
  expect(screen.queryByRole('button', { name: 'Approve change' })).not.toBeOnTheScreen();
  await pressButton('Show the new version');
  await pressButton('Approve change');

  await screen.findByText('Approved by Ana Manager');
  expect(await fetchChangeRequest(manager, changeRequest)).toMatchObject({
    revision: 2,
    decisionReason: 'Worth it',
  });
});

test('a manager who is about to decide is told of another manager’s decision', async () => {
  const project = await createOpenRequest();
  renderApp(await createTestMember(project, 'manager'), { path: project.path });
  await pressButton('Reject');

  await decideTestChangeRequest(project.manager, project.changeRequest);

  expect(
    await screen.findByRole('alert', { name: 'Ana Manager has already approved this request.' }),
  ).toBeOnTheScreen();
});

test('a typed reason is restored when the decision sheet reopens', async () => {
  const project = await createOpenRequest();
  renderApp(project.manager, { path: project.path });
  await pressButton('Reject');
  await fillField('Reason', 'Too late for the beta');

  await pressButton('Close');
  await pressButton('Reject');

  expect(await screen.findByDisplayValue('Too late for the beta')).toBeOnTheScreen();
});

test('a stakeholder’s comment reaches the request’s thread', async () => {
  const project = await createOpenRequest();
  renderApp(await createTestMember(project, 'stakeholder'), { path: project.path });

  await fillField('Add a comment', 'Is this a one-time cost?');
  await pressButton('Send');

  const threadId = getChangeRequestThreadId(project.projectId, project.changeRequest.id);
  const messages = await waitForDocuments(project.manager, {
    collectionPath: `conversations/${threadId}/messages`,
  });
  expect(messages).toMatchObject([{ body: 'Is this a one-time cost?' }]);
});

test('a request shared to a channel is a card that follows its status', async () => {
  const { manager, engineer, changeRequest, path } = await createOpenRequest();
  renderApp(engineer, { path });
  await pressButton('More actions');
  await pressButton('Share to a channel');
  await pressButton('general');
  await pressButton('View');
  await screen.findByRole('button', { name: 'Open' });

  await decideTestChangeRequest(manager, changeRequest);

  expect(await screen.findByRole('button', { name: 'Approved' })).toHaveTextContent(
    /Add a provider/,
  );
});
