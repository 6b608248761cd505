import { act, screen } from '@testing-library/react-native';
import { deleteRecord, updateRecord } from '../../dev/projectActions.js';
import { buildLatestRecordsQuery } from '../../src/services/queries/workspace.js';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
} from '../support/app.js';
import { createTestMember } from '../support/clients.js';
import { createProjectWithDoc } from '../support/docs.js';
import { fetchRecord, waitForDocuments } from '../support/queries.js';

let projectId;
let manager;
let docId;
beforeEach(async () => {
  ({ projectId, manager, docId } = await createProjectWithDoc());
});

async function saveBodyElsewhere(body) {
  const { revision } = await fetchRecord(manager, projectId, 'docs', docId);
  await updateRecord(manager, projectId, 'docs', { id: docId, baseRevision: revision, body });
}

/** Resolves with the stored bodies, latest first, once one of them contains `text`. */
async function waitForStoredBodies(text) {
  const docs = await waitForDocuments(
    manager,
    buildLatestRecordsQuery(projectId, 'docs'),
    (storedDocs) => storedDocs.some(({ body }) => body.includes(text)),
  );
  return docs.map(({ body }) => body);
}

test('the preview shows text formatted with the formatting bar', async () => {
  renderApp(manager, { path: `docs/edit/${docId}` });

  await pressButton('Heading');
  await pressButton('Preview');

  expect(await screen.findByRole('heading', { name: 'Restart the workers.' })).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const services = renderApp(manager, { path: `docs/edit/${docId}` });
  await fillField('Text', 'Half a thought');
  await screen.findByText('Draft saved on this device');

  await restartApp(services, { path: `docs/${docId}` });
  await pressButton('Open draft');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Half a thought');
});

test('saving removes the draft', async () => {
  renderApp(manager, { path: `docs/${docId}` });
  await pressButton('Edit doc');

  await fillField('Text', 'Page the on-call.\n');
  await pressButton('Save');

  await screen.findByText('Page the on-call.');
  expect(screen.queryByRole('button', { name: 'Open draft' })).not.toBeOnTheScreen();
});

test('discarding removes the draft', async () => {
  renderApp(manager, { path: `docs/${docId}` });
  await pressButton('Edit doc');
  await fillField('Text', 'Page the on-call.');

  await pressButton('Discard draft');
  await pressDialogButton('Discard');

  await screen.findByText('Drain the queue.');
  expect(screen.queryByRole('button', { name: 'Open draft' })).not.toBeOnTheScreen();
});

test('saving an over-long doc from the preview names the limit and keeps the text', async () => {
  renderApp(manager, { path: `docs/edit/${docId}` });
  await fillField('Text', 'a'.repeat(200_001));

  await pressButton('Preview');
  await pressButton('Save');

  expect(await screen.findByText('Use at most 200,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text').props.value).toHaveLength(200_001);
});

test('the later of two concurrent edits can be saved as a copy, which keeps both texts', async () => {
  renderApp(await createTestMember({ projectId, manager }, 'engineer'), {
    path: `docs/edit/${docId}`,
  });
  await fillField('Text', 'My text');
  await saveBodyElsewhere('Their text');
  await screen.findByText('A newer version has been saved.');

  await pressButton('Save');
  await pressButton('Save mine as a copy');

  expect(await waitForStoredBodies('My text')).toEqual(['My text', 'Their text']);
});

test('offline edits that are rejected later can be combined with the saved text', async () => {
  const services = renderApp(manager, { path: `docs/${docId}` });
  await screen.findByText('Drain the queue.');
  act(() => services.device.setIsOnline(false));
  for (const lastLine of ['Restart one worker.', 'Restart two workers.']) {
    await pressButton('Edit doc');
    await fillField('Text', `Drain the queue.\n\n${lastLine}`);
    await pressButton('Save');
    await screen.findByText(lastLine);
  }
  await saveBodyElsewhere('Pause the queue.\n\nRestart the workers.');
  await restartApp(services, { path: 'docs' });
  await screen.findByText('2 changes weren’t saved');

  await pressButton('Outage');
  await pressButton('Open draft');
  await pressButton('Resolve');
  await pressButton('Combine both versions');
  await pressButton('Save');

  expect(await waitForStoredBodies('two')).toEqual(['Pause the queue.\n\nRestart two workers.']);
});

test('text typed into a doc that is then deleted is saved as a new doc', async () => {
  renderApp(manager, { path: `docs/edit/${docId}` });
  await fillField('Text', 'My text');
  await deleteRecord(manager, projectId, 'docs', docId);
  await screen.findByText(/This doc was deleted/);

  await pressButton('Save');

  expect(await waitForStoredBodies('My text')).toEqual(['My text']);
});
