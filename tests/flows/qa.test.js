import { screen } from '@testing-library/react-native';
import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { createRecord } from '../../dev/projectActions.js';
import { buildBugsQuery, buildChecklistItemsQuery } from '../../src/services/queries/qa.js';
import { fillField, pressButton, pressControl, renderApp, WINDOW_SIZES } from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { uploadTestImage } from '../support/images.js';
import { fetchRecords, waitForDocuments } from '../support/queries.js';

async function createProjectWithChecklist(itemFields) {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'checklists', { id: 'beta', title: 'Beta' });
  await createRecord(manager, projectId, 'checklistItems', {
    checklistId: 'beta',
    text: 'Pay by card',
    ...itemFields,
  });
  return { projectId, manager };
}

async function createProjectWithBug() {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'bugs', { id: 'crash', title: 'Crash', steps: 'Tap Pay' });
  return { projectId, manager };
}

describe('checklists', () => {
  test('pasting several lines adds several items, in order', async () => {
    const { projectId, manager } = await createProjectWithChecklist();
    renderApp(manager, { path: 'checklists/beta' });

    await fillField('New items', '- Refund\n- Cancel');
    await pressButton('Add to checklist');

    const itemsQuery = buildChecklistItemsQuery(projectId, 'beta');
    const items = await waitForDocuments(manager, itemsQuery, ({ length }) => length === 3);
    expect(items.map(({ text }) => text)).toEqual(['Pay by card', 'Refund', 'Cancel']);
  });

  test('a paste past the limit names the limit and keeps the text', async () => {
    const { manager } = await createProjectWithChecklist();
    renderApp(manager, { path: 'checklists/beta' });

    await fillField('New items', 'Refund\n'.repeat(200));
    await pressButton('Add to checklist');

    expect(await screen.findByText('A checklist can have at most 200 items.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New items')).toHaveDisplayValue(/^Refund/);
  });

  test('a checklist that is created offline opens with its items', async () => {
    const { manager } = await createTestProject();
    const { device } = renderApp(manager, { path: 'qa' });
    await pressButton('New checklist');
    device.setIsOnline(false);

    await fillField('Title', 'Beta');
    await fillField('Items', 'Refund\nCancel');
    await pressButton('Create checklist');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });

  test('a checked item shows who checked it, and when', async () => {
    const { manager } = await createProjectWithChecklist();
    renderApp(manager, { path: 'checklists/beta' });

    await pressControl('checkbox', 'Pay by card');

    const checkbox = await screen.findByRole('checkbox', { checked: true });
    expect(checkbox).toHaveTextContent(/Ana Manager · Just now/);
  });

  test('a saved note shows under its item', async () => {
    const { manager } = await createProjectWithChecklist();
    renderApp(manager, { path: 'checklists/beta' });

    await pressButton('Actions for Pay by card');
    await pressButton('Add note');
    await fillField('Note', 'Slow on Pixel 8');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: /Slow on Pixel 8/ })).toBeOnTheScreen();
  });

  test('a duplicate has the items without their checks and notes', async () => {
    const { manager } = await createProjectWithChecklist({ checked: true, note: 'Slow' });
    renderApp(manager, { path: 'checklists/beta' });
    await screen.findByRole('checkbox');

    await pressButton('More actions');
    await pressButton('Duplicate checklist');
    await pressButton('Create checklist');

    expect(await screen.findByRole('checkbox', { checked: false })).toHaveTextContent(
      /Pay by card$/,
    );
  });

  test('a stakeholder cannot check an item', async () => {
    const stakeholder = await createTestMember(await createProjectWithChecklist(), 'stakeholder');
    renderApp(stakeholder, { path: 'checklists/beta' });

    expect(await screen.findByRole('checkbox', { name: 'Pay by card' })).toBeDisabled();
  });
});

describe('bugs', () => {
  test('a bug reported from a checklist item links back to it', async () => {
    const { manager } = await createProjectWithChecklist();
    renderApp(manager, { path: 'checklists/beta' });

    await pressButton('Actions for Pay by card');
    await pressButton('Report bug');
    await pressButton('Save');
    await pressButton('Checklist item');

    expect(await screen.findByRole('heading', { name: 'Linked to the bug' })).toBeOnTheScreen();
  });

  test('a bug reported from a failed run links back to it', async () => {
    const { projectId, manager } = await createTestProject();
    const pipeline = await createPipeline(manager, projectId, { name: 'web' });
    await postRunRecord(pipeline, { number: 42, status: 'failed' });
    const [run] = await fetchRecords(manager, projectId, 'buildRuns');
    renderApp(manager, { path: `bugs/edit?title=Failure&sourceRunId=${run.id}` });

    await pressButton('Save');
    await pressButton('web #42');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a bug that is added to the backlog links to its prefilled item', async () => {
    const { manager } = await createProjectWithBug();
    renderApp(manager, { path: 'bugs/crash' });

    await pressButton('Add to backlog');
    await pressButton('Save');
    await pressButton('Backlog item');

    expect(await screen.findByDisplayValue('Tap Pay')).toBeOnTheScreen();
  });

  test('a bug cannot be saved while its photo is encoded', async () => {
    const { manager } = await createTestProject();
    const { imagePicker } = renderApp(manager, { path: 'bugs/edit?title=Crash' });
    imagePicker.encodeImage.mockReturnValue(new Promise(() => {}));
    await pressButton('Choose from library');
    await screen.findByRole('progressbar', { name: 'Opening image…' });

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: /^Wait until the image/ })).toBeOnTheScreen();
  });

  test('removing a bug’s photo deletes the image', async () => {
    const { projectId, manager } = await createTestProject();
    const photoId = await uploadTestImage(manager, projectId);
    await createRecord(manager, projectId, 'bugs', { id: 'crash', title: 'Crash', photoId });
    renderApp(manager, { path: 'bugs/edit/crash' });

    await pressButton('Remove');
    await pressButton('Save');

    await waitForDocuments(manager, buildBugsQuery(projectId, 'open'), ([bug]) => !bug.photoId);
    expect(await fetchRecords(manager, projectId, 'images')).toEqual([]);
  });

  test('a bug that a teammate marks fixed leaves the open list beside it', async () => {
    const engineer = await createTestMember(await createProjectWithBug(), 'engineer');
    renderApp(engineer, { path: 'qa?view=bugs', windowSize: WINDOW_SIZES.tabletLandscape });

    await pressButton('Crash');
    await pressButton('Mark fixed');

    expect(await screen.findByText('No open bugs')).toBeOnTheScreen();
  });
});
