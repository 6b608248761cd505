import {
  addCounters,
  calculateParentDeltas,
  calculateSummaryDeltas,
} from '../../domain/counters.js';
import { findRecordType } from '../../domain/records/index.js';
import { getCollectionPath } from '../services/queries/descriptors.js';
import { matchesQuery, sortDocuments } from './queryMatching.js';

function containsWrite(document, entry) {
  if (entry.operation === 'create') return true;
  return (
    entry.operation === 'update' &&
    entry.status === 'committed' &&
    document.version >= entry.version
  );
}

function overlayRecord(descriptor, documents, entry) {
  const index = documents.findIndex(({ id }) => id === entry.recordId);
  const document = documents[index];
  if (document && containsWrite(document, entry)) return documents;

  const record = entry.operation !== 'delete' && {
    ...(document ? { ...document, ...entry.fields, ...entry.derivedFields } : entry.record),
    isPending: entry.status === 'pending',
  };
  if (!record || !matchesQuery(descriptor, record)) {
    return document ? documents.filter((other) => other !== document) : documents;
  }
  return document
    ? documents.map((other) => (other === document ? record : other))
    : [...documents, record];
}

/** Returns a function from an aggregate document to the entry's deltas, or null for other queries. */
function findDeltaCalculator({ collectionPath }, entry) {
  const recordType = findRecordType(entry.collectionName);
  if (!recordType) return null;

  const change = { before: entry.before, after: entry.record };
  if (collectionPath === getCollectionPath(entry.projectId, 'summaries')) {
    return () => calculateSummaryDeltas(recordType, change);
  }
  if (
    recordType.parent &&
    collectionPath === getCollectionPath(entry.projectId, recordType.parent.collectionName)
  ) {
    return (parentRecord) =>
      calculateParentDeltas(recordType, change, { parentRecord, currentDate: entry.currentDate });
  }
  return null;
}

function overlayAggregates(descriptor, documents, entry) {
  const calculateDeltas = findDeltaCalculator(descriptor, entry);
  if (!calculateDeltas) return documents;

  const updatedDocuments = documents.map((aggregate) => {
    const isCounted = aggregate.appliedSequences?.[entry.userId] >= entry.sequence;
    const deltas = isCounted ? {} : calculateDeltas(aggregate);
    return Object.keys(deltas).length > 0 ? addCounters(aggregate, deltas) : aggregate;
  });
  return updatedDocuments.some((aggregate, index) => aggregate !== documents[index])
    ? updatedDocuments
    : documents;
}

/** Returns `documents` after `entry`, unsorted: the same array if it changes nothing. */
export function overlayWrite(descriptor, documents, entry) {
  if (entry.status === 'rejected') return documents;
  const collectionPath = descriptor.sourceCollectionPath ?? descriptor.collectionPath;
  const applyOverlay = entry.collectionPath === collectionPath ? overlayRecord : overlayAggregates;
  return applyOverlay(descriptor, documents, entry);
}

/** Returns the query's result as it will stand once all of `entries` are written. */
export function overlayWrites(descriptor, storedDocuments, entries) {
  const documents = entries.reduce(
    (current, entry) => overlayWrite(descriptor, current, entry),
    storedDocuments,
  );
  return documents === storedDocuments ? documents : sortDocuments(descriptor, documents);
}
