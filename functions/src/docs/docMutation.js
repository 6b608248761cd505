import { pickFields } from '../../../domain/collections.js';
import { docType } from '../../../domain/records/doc.js';
import { formatUserToken } from '../../../domain/text.js';

const LISTING_FIELDS = ['title', 'type', 'updatedBy', 'updatedAt'];

/** A client query cannot select fields, so lists read a copy of each doc without its body. */
function writeListing({ batch, projectRef, mutation, before, after }) {
  const listingRef = projectRef.collection('docListings').doc(mutation.recordId);
  if (after) {
    const version = (before?.version ?? 0) + 1;
    batch.set(listingRef, { ...pickFields(after, LISTING_FIELDS), version });
  } else {
    batch.delete(listingRef);
  }
}

function describeEvent({ before, after, userId }) {
  if (!after || after.body === before?.body) return null;
  return {
    kind: before ? 'doc.updated' : 'doc.created',
    targetType: 'doc',
    summary: `${formatUserToken(userId)} ${before ? 'updated' : 'added'} a ${after.type}`,
    detail: after.title,
  };
}

export const docMutation = { recordType: docType, prepareWrite: writeListing, describeEvent };
