import { getThumbnailId } from '../../../domain/images.js';
import { buildRecordQuery } from './descriptors.js';

export function buildFullSizeImageQuery(projectId, imageId) {
  return buildRecordQuery(projectId, 'images', imageId);
}

export function buildThumbnailQuery(projectId, imageId) {
  return buildRecordQuery(projectId, 'images', getThumbnailId(imageId));
}
