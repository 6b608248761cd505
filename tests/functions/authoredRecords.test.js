import { subDays } from 'date-fns/subDays';
import { storeMockup } from '../../dev/demo/mockups.js';
import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import {
  createServerMember,
  createServerTeam,
  driver,
  fetchStoredFields,
} from '../support/serverTeam.js';

const PERMISSION_DENIED = { code: 'permission-denied' };
const IMAGE_UNAVAILABLE_MESSAGE = 'This image is no longer available.';
let team;

beforeAll(async () => {
  team = await createServerTeam();
  team.author = await createServerMember(team, 'engineer');
});

function storeImage(client, projectId = team.projectId) {
  return storeMockup(driver.database, { projectId, uploaderId: client.userId, mockupName: 'cart' });
}

function getImageRefs(imageId) {
  const images = driver.database.collection(`projects/${team.projectId}/images`);
  return [images.doc(imageId), images.doc(`${imageId}-thumbnail`)];
}

async function countImageDocuments(imageId) {
  const snapshots = await driver.database.getAll(...getImageRefs(imageId));
  return snapshots.filter(({ exists }) => exists).length;
}

describe.each([
  ['designItems', 'imageId'],
  ['bugs', 'photoId'],
])('%s', (collectionName, imageFieldName) => {
  function createWithImage(client, imageId) {
    const fields = { title: 'Pay sheet', [imageFieldName]: imageId };
    return createRecord(client, team.projectId, collectionName, fields);
  }

  async function createAuthoredRecord() {
    const imageId = await storeImage(team.author);
    return { id: await createWithImage(team.author, imageId), imageId };
  }

  const updateAs = (actor, fields) =>
    updateRecord(team[actor], team.projectId, collectionName, fields);
  const deleteAs = (actor, id) => deleteRecord(team[actor], team.projectId, collectionName, id);
  const fetchFields = (id) =>
    fetchStoredFields(`projects/${team.projectId}/${collectionName}/${id}`);

  test.each(['stakeholder', 'outsider'])('%s cannot create one', async (actor) => {
    const imageId = await storeImage(team[actor]);

    await expect(createWithImage(team[actor], imageId)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('the author can edit it', async () => {
    const { id } = await createAuthoredRecord();

    await updateAs('author', { id, title: 'Cart' });

    expect((await fetchFields(id)).title).toBe('Cart');
  });

  test.each(['manager', 'engineer', 'stakeholder', 'outsider'])(
    '%s cannot edit another user’s',
    async (actor) => {
      const { id } = await createAuthoredRecord();

      await expect(updateAs(actor, { id, title: 'Cart' })).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  test('an edit with no fields by another user is rejected', async () => {
    const { id } = await createAuthoredRecord();

    await expect(updateAs('engineer', { id })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['author', 'manager'])('the %s can delete it', async (actor) => {
    const { id } = await createAuthoredRecord();

    await deleteAs(actor, id);

    expect(await fetchFields(id)).toBeUndefined();
  });

  test.each(['engineer', 'stakeholder', 'outsider'])(
    '%s cannot delete another user’s',
    async (actor) => {
      const { id } = await createAuthoredRecord();

      await expect(deleteAs(actor, id)).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  test('deleting it deletes its image and thumbnail', async () => {
    const { id, imageId } = await createAuthoredRecord();

    await deleteAs('manager', id);

    expect(await countImageDocuments(imageId)).toBe(0);
  });

  test('replacing its image deletes the previous one', async () => {
    const { id, imageId } = await createAuthoredRecord();

    await updateAs('author', { id, [imageFieldName]: await storeImage(team.author) });

    expect(await countImageDocuments(imageId)).toBe(0);
  });

  test('editing its title keeps its image', async () => {
    const { id, imageId } = await createAuthoredRecord();

    await updateAs('author', { id, title: 'Cart' });

    expect(await countImageDocuments(imageId)).toBe(2);
  });

  test.each([
    ['another user’s upload', () => storeImage(team.engineer)],
    ['an upload to another project', () => storeImage(team.author, team.otherProjectId)],
    ['the image of another record', async () => (await createAuthoredRecord()).imageId],
    ['a thumbnail', async () => `${await storeImage(team.author)}-thumbnail`],
    ['an unknown image', async () => 'unknown'],
  ])('it cannot point at %s', async (description, getImageId) => {
    const imageId = await getImageId();

    await expect(createWithImage(team.author, imageId)).rejects.toThrow(IMAGE_UNAVAILABLE_MESSAGE);
  });

  test('an edit cannot point it at another user’s upload', async () => {
    const { id } = await createAuthoredRecord();
    const fields = { id, [imageFieldName]: await storeImage(team.engineer) };

    await expect(updateAs('author', fields)).rejects.toThrow(IMAGE_UNAVAILABLE_MESSAGE);
  });

  test('only one of two concurrent records gets the same image', async () => {
    const imageId = await storeImage(team.author);

    const results = await Promise.allSettled([
      createWithImage(team.author, imageId),
      createWithImage(team.author, imageId),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a save with an image', () => {
  async function storeOldImage(dayCount) {
    const imageId = await storeImage(team.author);
    const createdAt = subDays(new Date(), dayCount);
    await Promise.all(getImageRefs(imageId).map((ref) => ref.update({ createdAt })));
    return imageId;
  }

  function createDesignItem(imageId) {
    return createRecord(team.author, team.projectId, 'designItems', { title: 'Cart', imageId });
  }

  test.each([
    [6, 2],
    [8, 0],
  ])(
    'leaves an unattached upload of %i days with %i documents',
    async (dayCount, expectedCount) => {
      const imageId = await storeOldImage(dayCount);

      await createDesignItem(await storeImage(team.author));

      expect(await countImageDocuments(imageId)).toBe(expectedCount);
    },
  );

  test('keeps an old image that is attached', async () => {
    const imageId = await storeOldImage(8);
    await createDesignItem(imageId);

    await createDesignItem(await storeImage(team.author));

    expect(await countImageDocuments(imageId)).toBe(2);
  });
});

test('a design item needs an image', async () => {
  await expect(
    createRecord(team.author, team.projectId, 'designItems', { title: 'Cart' }),
  ).rejects.toMatchObject({ details: { fieldErrors: { imageId: 'Choose an image.' } } });
});
