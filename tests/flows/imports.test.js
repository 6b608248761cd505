import { act, screen, waitFor } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { fillField, pressButton, pressControl, renderApp } from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { fetchRecords } from '../support/queries.js';

async function openFile(path, file) {
  const project = await createTestProject();
  const { files, device } = renderApp(project.manager, { path });
  files.setPickedFile(file);
  await pressButton('Choose a file');
  return { ...project, device };
}

test('pasted rows end up in the backlog', async () => {
  renderApp((await createTestProject()).manager, { path: 'import/backlog' });

  await fillField('Or paste rows', 'Title\tPoints\nSaved cards\t8');
  await pressButton('Preview pasted rows');
  await pressButton('Import 1 item');
  await pressButton('View backlog');

  expect(await screen.findByText('Saved cards')).toBeOnTheScreen();
});

test('the corrections made in the preview reach the server', async () => {
  const text = 'What,Status,Owner\nSaved cards,Parked,ana-m';
  const { manager, projectId } = await openFile('import/backlog', { text });

  await pressButton('Title: None');
  await pressControl('radio', 'What');
  await pressButton(/^Parked:/);
  await pressControl('radio', 'Doing');
  await pressButton(/^ana-m:/);
  await pressControl('radio', 'Ana Manager');
  await pressButton('Import 1 item');
  await screen.findByText('1 added');

  expect(await fetchRecords(manager, projectId, 'backlogItems')).toMatchObject([
    { title: 'Saved cards', status: 'doing', assigneeId: manager.userId },
  ]);
});

test('the preview names a problem’s row and column', async () => {
  await openFile('import/backlog', { text: 'Title;Estimate\nCards;3\nRefunds;abc' });

  await pressControl('tab', 'Problems · 1');

  expect(await screen.findByText('Row 3 · Estimate')).toBeOnTheScreen();
});

test('ambiguous dates are imported in the order that the user chooses', async () => {
  const { manager, projectId } = await openFile('import/spend', {
    text: 'Date,Amount\n01/02/2026,5',
  });

  await pressButton('Dates: Choose');
  await pressControl('radio', 'Day first');
  await pressButton('Import 1 entry');
  await screen.findByText('1 added');

  expect(await fetchRecords(manager, projectId, 'spend')).toMatchObject([{ date: '2026-02-01' }]);
});

test('a file over the size limit is rejected by its size alone', async () => {
  await openFile('import/backlog', { text: 'Title\nCards', byteCount: 11_000_000 });

  expect(await screen.findByRole('alert', { name: /at most 10 MB/ })).toBeOnTheScreen();
});

test('an import while offline says so and keeps the preview', async () => {
  const { device } = await openFile('import/backlog', { text: 'Title\nCards' });
  act(() => device.setIsOnline(false));

  await pressButton('Import 1 item');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeOnTheScreen();
});

test('an import that fails midway says how far it got', async () => {
  const { manager } = await createTestProject();
  const callFunction = (name, input) =>
    input.isLastBatch
      ? Promise.reject(new Error('connection lost'))
      : manager.callFunction(name, input);
  const { files } = renderApp(manager, { path: 'import/backlog', callFunction });
  files.setPickedFile({ text: `Title\n${'Item\n'.repeat(251)}` });

  await pressButton('Choose a file');
  await pressButton('Import 251 items');

  expect(await screen.findByRole('alert', { name: /stopped after 250 rows/ })).toBeOnTheScreen();
});

test('leaving the preview asks first', async () => {
  await openFile('import/backlog', { text: 'Title\nCards' });
  await screen.findByText('Ready to import');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an engineer cannot import', async () => {
  renderApp(await createTestMember(await createTestProject(), 'engineer'), {
    path: 'import/backlog',
  });

  expect(await screen.findByText('Your role can’t change this')).toBeOnTheScreen();
});

test('Export sends the spend to the share sheet', async () => {
  const { manager, projectId } = await createTestProject();
  await createRecord(manager, projectId, 'spend', {
    date: '2026-01-05',
    amountMinor: 1250,
    category: 'Hosting',
  });
  const { files } = renderApp(manager, { path: 'budget' });

  await pressButton('Export');

  await waitFor(() =>
    expect(files.shareCsv).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^CHK-spend-.*\.csv$/),
      text: expect.stringContaining('2026-01-05,12.50,USD,Hosting'),
    }),
  );
});
