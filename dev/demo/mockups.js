import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getThumbnailId } from '../../domain/images.js';

function readDataUrl(baseName) {
  return `data:image/webp;base64,${readFileSync(`dev/demo/mockups/${baseName}.webp`, 'base64')}`;
}

/** Stores a mockup as an upload by `uploaderId` would, and returns the image's id. */
export async function storeMockup(database, { projectId, uploaderId, mockupName }) {
  const imageId = randomUUID();
  const images = database.collection(`projects/${projectId}/images`);
  const fields = { uploaderId, createdAt: new Date() };
  await images.doc(imageId).set({ ...fields, dataUrl: readDataUrl(mockupName) });
  await images
    .doc(getThumbnailId(imageId))
    .set({ ...fields, dataUrl: readDataUrl(`${mockupName}-thumbnail`) });
  return imageId;
}
