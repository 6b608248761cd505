import { screen, waitFor } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { buildDesignItemsQuery } from '../../src/services/queries/design.js';
import { fillField, pressButton, pressDialogButton, renderApp } from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { createFakeDataUrl, createFakeImagePicker } from '../support/fakeImagePicker.js';
import { uploadTestImage } from '../support/images.js';
import { fetchRecords, waitForDocuments } from '../support/queries.js';

async function createProjectWithDesign() {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'designItems', {
    id: 'pay',
    title: 'Pay sheet',
    imageId: await uploadTestImage(manager, projectId, 'mockup'),
  });
  return { projectId, manager };
}

async function chooseImage() {
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Replace image' });
}

test('a saved design stores its image and a separate thumbnail', async () => {
  const { projectId, manager } = await createTestProject();
  renderApp(manager, { path: 'designs' });

  await pressButton('Add design');
  await chooseImage();
  await fillField('Title', 'Pay sheet');
  await pressButton('Save');

  const [{ imageId }] = await waitForDocuments(manager, buildDesignItemsQuery(projectId));
  expect(await fetchRecords(manager, projectId, 'images')).toMatchObject([
    { id: imageId, dataUrl: createFakeDataUrl('fullSize') },
    { id: `${imageId}-thumbnail`, dataUrl: createFakeDataUrl('thumbnail') },
  ]);
});

test('a save shows the upload’s step until the image is stored', async () => {
  const { manager } = await createTestProject();
  const runWithoutReply = (operation) =>
    manager.database.runInTransaction(operation).then(() => new Promise(() => {}));
  const database = { ...manager.database, runInTransaction: runWithoutReply };
  renderApp(manager, { path: 'designs/edit', database });
  await chooseImage();
  await fillField('Title', 'Pay sheet');

  await pressButton('Save');

  const progressBar = await screen.findByRole('progressbar', { name: 'Uploading 1 KB…' });
  expect(progressBar).toHaveAccessibilityValue({ text: 'Step 2 of 2' });
});

test('the gallery requests only thumbnails', async () => {
  const { manager } = await createProjectWithDesign();
  const readSpies = ['subscribeToQuery', 'fetchDocuments'].map((methodName) =>
    jest.spyOn(manager.database, methodName),
  );
  const listRequestedImageIds = () =>
    readSpies
      .flatMap((spy) => spy.mock.calls)
      .filter(([{ collectionPath }]) => collectionPath.endsWith('/images'))
      .map(([{ documentId }]) => documentId);

  renderApp(manager, { path: 'designs' });

  await waitFor(() => expect(listRequestedImageIds()).toEqual(['mockup-thumbnail']));
});

test('a save with an image is rejected offline and keeps the form', async () => {
  const { manager } = await createTestProject();
  const { device } = renderApp(manager, { path: 'designs/edit' });
  await chooseImage();
  await fillField('Title', 'Pay sheet');

  device.setIsOnline(false);
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay sheet');
});

test('an unreadable image is explained and keeps the form', async () => {
  const { manager } = await createTestProject();
  const imagePicker = createFakeImagePicker({ isReadable: false });
  renderApp(manager, { path: 'designs/edit', imagePicker });
  await fillField('Spec', 'Three cards at most');

  await pressButton('Choose from library');

  expect(await screen.findByRole('alert', { name: /can’t be opened/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Spec')).toHaveDisplayValue('Three cards at most');
});

test('a denied photo library offers Settings', async () => {
  const { manager } = await createTestProject();
  const imagePicker = createFakeImagePicker({ isAccessGranted: false });
  const { device } = renderApp(manager, { path: 'designs/edit', imagePicker });

  await pressButton('Choose from library');
  await pressDialogButton('Open Settings');

  await waitFor(() => expect(device.openSettings).toHaveBeenCalledTimes(1));
});

test('the zoom button enlarges the preview', async () => {
  const { manager } = await createProjectWithDesign();
  renderApp(manager, { path: 'designs' });

  await pressButton(/^Pay sheet/);
  await pressButton('Zoom in');

  expect(await screen.findByRole('button', { name: '200%, reset zoom' })).toBeOnTheScreen();
});

test('a failed download of the full-size image can be retried', async () => {
  const { manager } = await createProjectWithDesign();
  const fetchDocuments = jest
    .fn(manager.database.fetchDocuments)
    .mockRejectedValueOnce(new Error('injected read failure'));
  renderApp(manager, { path: 'images/mockup', database: { ...manager.database, fetchDocuments } });
  await screen.findByText('Full size didn’t load');

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryAllByText(/full size/i).length).toBe(0));
});

test('the viewer explains a deleted image', async () => {
  renderApp((await createTestProject()).manager, { path: 'images/deleted' });

  expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
});

test('a deleted design leaves the gallery', async () => {
  const { manager } = await createProjectWithDesign();
  renderApp(manager, { path: 'designs' });

  await pressButton(/^Pay sheet/);
  await pressButton('More actions');
  await pressButton('Delete design');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No designs yet')).toBeOnTheScreen();
});

test('an engineer has no menu on another user’s design', async () => {
  const engineer = await createTestMember(await createProjectWithDesign(), 'engineer');
  renderApp(engineer, { path: 'designs/pay' });

  await screen.findByText('Only its author can edit this design.');

  expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
});
