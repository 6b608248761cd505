import { screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { buildBacklogQuery } from '../../src/services/queries/backlog.js';
import { fillField, pressButton, pressControl, renderApp, WINDOW_SIZES } from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';

async function createProjectWithItem() {
  const project = await createTestProject();
  await createRecord(project.manager, project.projectId, 'backlogItems', {
    id: 'cards',
    title: 'Saved cards',
    description: 'Last used first.',
    status: 'doing',
  });
  return project;
}

test('a quick-added item gets its key from the server', async () => {
  const { manager } = await createTestProject();
  renderApp(manager, { path: 'backlog' });

  await fillField('Quick add', 'Gift cards');
  await pressButton('Add');

  expect(
    await screen.findByRole('button', { name: /^Gift cards, CHK-1, To do/ }),
  ).toBeOnTheScreen();
});

test('quick add keeps a title that is too long and names the limit', async () => {
  const { manager } = await createTestProject();
  renderApp(manager, { path: 'backlog' });

  await fillField('Quick add', 'x'.repeat(301));
  await pressButton('Add');

  expect(
    await screen.findByRole('alert', { name: 'Use at most 300 characters.' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Quick add')).toHaveDisplayValue('x'.repeat(301));
});

test('Undo restores the status that a tap changed', async () => {
  const { projectId, manager } = await createProjectWithItem();
  renderApp(manager, { path: 'backlog' });

  await pressButton('Finish CHK-1');
  await pressButton('Undo');

  const hasBothEdits = ([item]) => item?.version === 3;
  expect(
    await waitForDocuments(manager, buildBacklogQuery(projectId, 'open'), hasBothEdits),
  ).toMatchObject([{ status: 'doing', doneAt: null }]);
});

test('on a tablet, an edit in the detail pane updates the list', async () => {
  const { manager } = await createProjectWithItem();
  renderApp(manager, { path: 'backlog', windowSize: WINDOW_SIZES.tabletLandscape });

  await pressButton(/^Saved cards/);
  await fillField('Points', '21');
  await pressButton(/^Assignee/);
  await pressControl('radio', 'Ana Manager');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: 'Saved cards, CHK-1, Doing, 21 points, Ana Manager',
    }),
  ).toBeOnTheScreen();
});

describe('on a tablet, a status tapped in the list', () => {
  async function openEditor() {
    const project = await createProjectWithItem();
    renderApp(project.manager, { path: 'backlog', windowSize: WINDOW_SIZES.tabletLandscape });
    await pressButton(/^Saved cards/);
    await screen.findByLabelText('Title');
    return project;
  }

  test('shows in the open editor', async () => {
    await openEditor();

    await pressButton('Finish CHK-1');

    expect(await screen.findByRole('radio', { name: 'Done', checked: true })).toBeOnTheScreen();
  });

  test('is saved together with an unsaved edit', async () => {
    const { projectId, manager } = await openEditor();
    await fillField('Title', 'Stored cards');

    await pressButton('Finish CHK-1');
    await pressButton('Save');

    const hasBothEdits = ([item]) => item?.version === 3;
    expect(
      await waitForDocuments(manager, buildBacklogQuery(projectId, 'done'), hasBothEdits),
    ).toMatchObject([{ title: 'Stored cards', status: 'done' }]);
  });
});

test('an item that is prefilled from a bug takes the bug’s id', async () => {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'bugs', { id: 'bug', title: 'Tax is off' });
  renderApp(manager, { path: 'backlog/item?title=Fix%20tax&description=Steps&sourceBugId=bug' });

  await pressButton('Save');

  expect(await waitForDocuments(manager, buildBacklogQuery(projectId, 'open'))).toMatchObject([
    { id: 'bug', sourceBugId: 'bug', title: 'Fix tax', description: 'Steps' },
  ]);
});

test('a stakeholder reads an item without controls to edit it', async () => {
  renderApp(await createTestMember(await createProjectWithItem(), 'stakeholder'), {
    path: 'backlog',
    windowSize: WINDOW_SIZES.tabletLandscape,
  });

  await pressButton(/^Saved cards/);

  expect(await screen.findByText('Last used first.')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Save|Delete item|New item|Finish CHK-1)$/ }),
  ).not.toBeOnTheScreen();
});
