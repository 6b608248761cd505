import { randomUUID } from 'node:crypto';
import { uploadImage } from '../../src/services/images.js';
import { createFakeDataUrl } from './fakeImagePicker.js';

/** Uploads an image as the app does, and returns its id. */
export async function uploadTestImage({ database, userId }, projectId, imageId = randomUUID()) {
  const image = {
    id: imageId,
    fullSize: createFakeDataUrl('fullSize'),
    thumbnail: createFakeDataUrl('thumbnail'),
  };
  await uploadImage(database, { projectId, userId, image });
  return imageId;
}
