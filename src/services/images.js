import { getThumbnailId } from '../../domain/images.js';
import { SERVER_TIME } from './database.js';
import { getCollectionPath } from './queries/descriptors.js';

/**
 * Stores both sizes of `image`, which is `{ id, fullSize, thumbnail }`. A repeated call writes
 * nothing. `onTransferStart` is called once the server has answered, before the data is sent.
 */
export function uploadImage(database, { projectId, userId, image, onTransferStart }) {
  const getImagePath = (id) => `${getCollectionPath(projectId, 'images')}/${id}`;
  const buildFields = (dataUrl) => ({ uploaderId: userId, dataUrl, createdAt: SERVER_TIME });
  const thumbnailPath = getImagePath(getThumbnailId(image.id));

  return database.runInTransaction(async ({ getDocument, setDocument }) => {
    if (await getDocument(thumbnailPath)) return;
    onTransferStart?.();
    setDocument(thumbnailPath, buildFields(image.thumbnail));
    setDocument(getImagePath(image.id), buildFields(image.fullSize));
  });
}
