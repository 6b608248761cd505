import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getThumbnailId } from '../../domain/images.js';

/** Returns the `{ fullSize, thumbnail }` data URLs of a picture in dev/demo/mockups. */
function readMockup(mockupName) {
  function readDataUrl(baseName) {
    const base64 = readFileSync(new URL(`mockups/${baseName}.webp`, import.meta.url), 'base64');
    return `data:image/webp;base64,${base64}`;
  }
  return { fullSize: readDataUrl(mockupName), thumbnail: readDataUrl(`${mockupName}-thumbnail`) };
}

/** Stores a mockup as an upload by `uploaderId` would, and returns the image's id. */
export async function storeMockup(database, { projectId, uploaderId, mockupName }) {
  const imageId = randomUUID();
  const images = database.collection(`projects/${projectId}/images`);
  const { fullSize, thumbnail } = readMockup(mockupName);
  const fields = { uploaderId, createdAt: new Date() };
  await images.doc(imageId).set({ ...fields, dataUrl: fullSize });
  await images.doc(getThumbnailId(imageId)).set({ ...fields, dataUrl: thumbnail });
  return imageId;
}
