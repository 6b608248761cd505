import { screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createTestChangeRequest } from '../support/changeRequests.js';
import { createTestMember, createTestProject } from '../support/clients.js';

test('the tile says how many open requests need the manager, excluding their own', async () => {
  const { projectId, manager } = await createTestProject();
  await createTestChangeRequest(manager, projectId);
  await createTestChangeRequest(
    await createTestMember({ projectId, manager }, 'engineer'),
    projectId,
  );

  renderApp(manager, { path: 'workspace' });

  expect(await screen.findByRole('button', { name: '2 open' })).toHaveTextContent(/1 needs you/);
});

test('a teammate’s new doc shows on the open Workspace', async () => {
  const { projectId, manager } = await createTestProject();
  renderApp(await createTestMember({ projectId, manager }, 'stakeholder'), { path: 'workspace' });
  await screen.findByRole('button', { name: 'Docs, No docs' });

  await createRecord(manager, projectId, 'docs', { title: 'Outage' });

  expect(await screen.findByRole('button', { name: 'Docs, 1 doc' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Outage' })).toBeOnTheScreen();
});

test('search covers items, docs, bugs and change requests', async () => {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'backlogItems', {
    title: 'Ledger',
    description: 'Refunds',
  });
  await createRecord(manager, projectId, 'docs', { title: 'Outage', body: 'Refund duplicates' });
  await createRecord(manager, projectId, 'bugs', { title: 'Crash', steps: 'Start a refund' });
  await createTestChangeRequest(manager, projectId, { description: 'Faster refunds' });
  renderApp(manager, { path: 'workspace' });

  await pressButton('Search docs, items and bugs');
  await fillField('Search this project', 'refund');

  expect(await screen.findAllByRole('button', { name: /refund/i })).toHaveLength(4);
});

test('search from the overview finds an item by its key', async () => {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'backlogItems', { title: 'Saved cards' });
  await createRecord(manager, projectId, 'backlogItems', { title: 'Receipts' });
  renderApp(manager);

  await pressButton('Search');
  await fillField('Search this project', 'chk-2');

  expect(await screen.findByRole('button', { name: /Item · / })).toHaveTextContent(
    /CHK-2 Receipts/,
  );
});
