import { createTestProject } from '../support/clients.js';
import { uploadTestImage } from '../support/images.js';
import { fetchRecords } from '../support/queries.js';

test('an upload that is repeated after a lost reply succeeds and stores one image', async () => {
  const { projectId, manager } = await createTestProject();

  await uploadTestImage(manager, projectId, 'cart');
  await uploadTestImage(manager, projectId, 'cart');

  const images = await fetchRecords(manager, projectId, 'images');
  expect(images.map(({ id }) => id)).toEqual(['cart', 'cart-thumbnail']);
});
