import { subDays } from 'date-fns/subDays';
import { FieldValue } from 'firebase-admin/firestore';
import { createFieldError } from '../../../domain/errors.js';
import { getThumbnailId } from '../../../domain/images.js';

const UPLOAD_LIFETIME_DAYS = 7;
const MAX_EXPIRED_UPLOADS_PER_WRITE = 20;

function getImageRefs(projectRef, imageId) {
  return [imageId, getThumbnailId(imageId)].map((id) => projectRef.collection('images').doc(id));
}

/** An image is deleted with its record, so it must be the caller's own upload and unattached. */
async function attachImage({ batch, projectRef, userId, time }, fieldName, imageId) {
  const snapshots = await projectRef.firestore.getAll(...getImageRefs(projectRef, imageId), {
    fieldMask: ['uploaderId', 'attachedAt'],
  });
  for (const snapshot of snapshots) {
    if (snapshot.get('uploaderId') !== userId || snapshot.get('attachedAt')) {
      throw createFieldError(fieldName, 'This image is no longer available. Choose it again.');
    }
    // Only an unattached image keeps `createdAt`, since a query cannot match an absent `attachedAt`.
    batch.update(
      snapshot.ref,
      { attachedAt: time, createdAt: FieldValue.delete() },
      { lastUpdateTime: snapshot.updateTime },
    );
  }
}

/** Deletes images that were uploaded for a record that was never saved. */
async function deleteExpiredUploads({ batch, projectRef, time }, retainedImageId) {
  const retainedRefs = getImageRefs(projectRef, retainedImageId);
  const { docs } = await projectRef
    .collection('images')
    .where('createdAt', '<', subDays(time, UPLOAD_LIFETIME_DAYS))
    .limit(MAX_EXPIRED_UPLOADS_PER_WRITE)
    .select()
    .get();
  docs
    .filter(({ ref }) => !retainedRefs.some((retainedRef) => retainedRef.isEqual(ref)))
    .forEach(({ ref, updateTime }) => batch.delete(ref, { lastUpdateTime: updateTime }));
}

/** Attaches the image that a mutation writes to `fieldName`, and deletes the one that it removes. */
export async function writeImageChange(context, fieldName) {
  const { batch, projectRef, before, after } = context;
  const previousImageId = before?.[fieldName];
  const imageId = after?.[fieldName];
  if (imageId === previousImageId) return;

  if (previousImageId) {
    getImageRefs(projectRef, previousImageId).forEach((ref) => batch.delete(ref));
  }
  if (imageId) {
    await attachImage(context, fieldName, imageId);
    await deleteExpiredUploads(context, imageId);
  }
}
