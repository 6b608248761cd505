import { subDays } from 'date-fns/subDays';
import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import { createServerTeam, driver } from '../support/serverTeam.js';
import { storeTestImage } from '../support/storedRecords.js';

const IMAGE_UNAVAILABLE_MESSAGE = 'This image is no longer available.';
let team;

beforeAll(async () => {
  team = await createServerTeam();
});

function storeImage(client = team.engineer) {
  return storeTestImage(client, team.projectId);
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
  function createWithImage(imageId) {
    const fields = { title: 'Pay sheet', [imageFieldName]: imageId };
    return createRecord(team.engineer, team.projectId, collectionName, fields);
  }

  async function createWithNewImage() {
    const imageId = await storeImage();
    return { id: await createWithImage(imageId), imageId };
  }

  function updateFields(fields) {
    return updateRecord(team.engineer, team.projectId, collectionName, fields);
  }

  test('deleting it deletes its image and thumbnail', async () => {
    const { id, imageId } = await createWithNewImage();

    await deleteRecord(team.manager, team.projectId, collectionName, id);

    expect(await countImageDocuments(imageId)).toBe(0);
  });

  test('replacing its image deletes the previous one', async () => {
    const { id, imageId } = await createWithNewImage();

    await updateFields({ id, [imageFieldName]: await storeImage() });

    expect(await countImageDocuments(imageId)).toBe(0);
  });

  test('editing its title keeps its image', async () => {
    const { id, imageId } = await createWithNewImage();

    await updateFields({ id, title: 'Cart' });

    expect(await countImageDocuments(imageId)).toBe(2);
  });

  test.each([
    ['another user’s upload', () => storeImage(team.manager)],
    ['an upload to another project', () => storeTestImage(team.engineer, team.otherProjectId)],
    ['the image of another record', async () => (await createWithNewImage()).imageId],
    ['a thumbnail', async () => `${await storeImage()}-thumbnail`],
    ['an unknown image', async () => 'unknown'],
  ])('it cannot point at %s', async (description, getImageId) => {
    const imageId = await getImageId();

    await expect(createWithImage(imageId)).rejects.toThrow(IMAGE_UNAVAILABLE_MESSAGE);
  });

  test('an edit cannot point it at another user’s upload', async () => {
    const { id } = await createWithNewImage();
    const fields = { id, [imageFieldName]: await storeImage(team.manager) };

    await expect(updateFields(fields)).rejects.toThrow(IMAGE_UNAVAILABLE_MESSAGE);
  });

  test('only one of two concurrent records gets the same image', async () => {
    const imageId = await storeImage();

    const results = await Promise.allSettled([createWithImage(imageId), createWithImage(imageId)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a save with an image', () => {
  async function storeOldImage(dayCount) {
    const imageId = await storeImage();
    const createdAt = subDays(new Date(), dayCount);
    await Promise.all(getImageRefs(imageId).map((ref) => ref.update({ createdAt })));
    return imageId;
  }

  function createDesignItem(imageId) {
    return createRecord(team.engineer, team.projectId, 'designItems', { title: 'Cart', imageId });
  }

  test.each([
    [6, 2],
    [8, 0],
  ])(
    'leaves an unattached upload of %i days with %i documents',
    async (dayCount, expectedCount) => {
      const imageId = await storeOldImage(dayCount);

      await createDesignItem(await storeImage());

      expect(await countImageDocuments(imageId)).toBe(expectedCount);
    },
  );

  test('keeps an old image that is attached', async () => {
    const imageId = await storeOldImage(8);
    await createDesignItem(imageId);

    await createDesignItem(await storeImage());

    expect(await countImageDocuments(imageId)).toBe(2);
  });
});
