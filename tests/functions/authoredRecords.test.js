import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import {
  createRemovedMember,
  createServerMember,
  createServerTeam,
} from '../support/serverTeam.js';
import { fetchStoredRecord, storeTestImage } from '../support/storedRecords.js';

const PERMISSION_DENIED = { code: 'permission-denied' };
const NON_CONTRIBUTORS = ['stakeholder', 'outsider', 'removedMember'];
let team;

beforeAll(async () => {
  team = await createServerTeam();
  team.author = await createServerMember(team, 'engineer');
  team.removedMember = await createRemovedMember(team, 'manager');
});

describe.each([
  ['designItems', 'imageId'],
  ['bugs', 'photoId'],
])('%s', (collectionName, imageFieldName) => {
  async function createAs(actor) {
    const imageId = await storeTestImage(team[actor], team.projectId);
    const fields = { title: 'Pay sheet', [imageFieldName]: imageId };
    return createRecord(team[actor], team.projectId, collectionName, fields);
  }

  const updateAs = (actor, fields) =>
    updateRecord(team[actor], team.projectId, collectionName, fields);
  const deleteAs = (actor, id) => deleteRecord(team[actor], team.projectId, collectionName, id);
  const fetchFields = (id) => fetchStoredRecord(team.projectId, collectionName, id);

  test.each(NON_CONTRIBUTORS)('%s cannot create one', async (actor) => {
    await expect(createAs(actor)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('the author can edit it', async () => {
    const id = await createAs('author');

    await updateAs('author', { id, title: 'Cart' });

    expect((await fetchFields(id)).title).toBe('Cart');
  });

  test.each(['manager', 'engineer', ...NON_CONTRIBUTORS])(
    '%s cannot edit another user’s',
    async (actor) => {
      const id = await createAs('author');

      await expect(updateAs(actor, { id, title: 'Cart' })).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  test('an edit with no fields by another user is rejected', async () => {
    const id = await createAs('author');

    await expect(updateAs('engineer', { id })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['author', 'manager'])('the %s can delete it', async (actor) => {
    const id = await createAs('author');

    await deleteAs(actor, id);

    expect(await fetchFields(id)).toBeUndefined();
  });

  test.each(['engineer', ...NON_CONTRIBUTORS])('%s cannot delete another user’s', async (actor) => {
    const id = await createAs('author');

    await expect(deleteAs(actor, id)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
