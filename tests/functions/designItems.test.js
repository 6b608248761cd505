import { createRecord, updateRecord } from '../../dev/projectActions.js';
import { createServerProject } from '../support/serverTeam.js';
import { fetchEventKinds, storeTestImage } from '../support/storedRecords.js';

let projectId;
let manager;

beforeAll(async () => {
  ({ projectId, manager } = await createServerProject());
});

async function createDesignItem() {
  const imageId = await storeTestImage(manager, projectId);
  return createRecord(manager, projectId, 'designItems', { title: 'Cart', imageId });
}

test('a design item needs an image', async () => {
  await expect(
    createRecord(manager, projectId, 'designItems', { title: 'Cart' }),
  ).rejects.toMatchObject({ details: { fieldErrors: { imageId: 'Choose an image.' } } });
});

test('a new image writes an event', async () => {
  const id = await createDesignItem();
  const imageId = await storeTestImage(manager, projectId);

  await updateRecord(manager, projectId, 'designItems', { id, imageId });

  expect(await fetchEventKinds(projectId, id)).toEqual([
    'designItem.created',
    'designItem.updated',
  ]);
});

test('a new title writes no event', async () => {
  const id = await createDesignItem();

  await updateRecord(manager, projectId, 'designItems', { id, title: 'Bag' });

  expect(await fetchEventKinds(projectId, id)).toEqual(['designItem.created']);
});
