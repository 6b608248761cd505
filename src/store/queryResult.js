import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getQueryKey } from '../services/queries/descriptors.js';
import { overlayWrites } from './overlay.js';
import { selectIsOnline } from './slices/connection.js';
import { selectQueries } from './slices/queries.js';
import { selectQueueEntries } from './slices/queue.js';

const SKIPPED_RESULT = { status: 'ready', data: null };

/** Finds a document in a loaded list or the queue, so that its screen opens with no request. */
function findKnownDocument(state, { collectionPath, documentId }) {
  for (const { descriptor, documents } of Object.values(selectQueries(state))) {
    const document =
      descriptor.collectionPath === collectionPath &&
      documents?.find(({ id }) => id === documentId);
    if (document) return document;
  }
  const queuedEntry = selectQueueEntries(state).find(
    (entry) =>
      entry.collectionPath === collectionPath &&
      entry.recordId === documentId &&
      entry.status !== 'rejected',
  );
  return queuedEntry?.record;
}

function buildResult(descriptor, { query, knownDocument, entries, isOnline }) {
  if (query?.errorCode) return { status: 'error', errorCode: query.errorCode };

  const storedDocuments = query?.documents ?? (knownDocument && [knownDocument]);
  const isUnavailable = query?.isCacheRead && (!isOnline || query.isUnreachable);
  if (!storedDocuments && !isUnavailable) return { status: 'loading' };

  const documents = overlayWrites(descriptor, storedDocuments ?? [], entries);
  if (!storedDocuments && documents.length === 0) return { status: 'offline' };
  if (!descriptor.documentId) return { status: 'ready', data: documents };
  return documents.length > 0
    ? { status: 'ready', data: documents[0] }
    : { status: 'missing', data: null };
}

function isSameResult(first, second) {
  return (
    first.status === second.status &&
    first.data === second.data &&
    first.errorCode === second.errorCode
  );
}

/**
 * Returns a selector of `{ status, data, errorCode }`, with queued writes laid over the documents.
 * `status` is `loading`, `offline` (nothing cached), `error`, `missing` (no such document) or `ready`.
 */
export function createQueryResultSelector(descriptor) {
  if (!descriptor) return () => SKIPPED_RESULT;

  const queryKey = getQueryKey(descriptor);
  const selectQuery = (state) => selectQueries(state)[queryKey];
  const selectKnownDocument = (state) =>
    descriptor.documentId && !selectQuery(state)?.documents
      ? findKnownDocument(state, descriptor)
      : undefined;

  return createSelector(
    [selectQuery, selectKnownDocument, selectQueueEntries, selectIsOnline],
    (query, knownDocument, entries, isOnline) =>
      buildResult(descriptor, { query, knownDocument, entries, isOnline }),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isSameResult } },
  );
}
