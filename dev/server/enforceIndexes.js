import { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { loadIndexCoverage } from './indexCoverage.js';

const descriptorsByQuery = new WeakMap();

function getDescriptor(query) {
  if (query instanceof CollectionReference) {
    return { collectionPath: query.path, filters: [], order: [] };
  }
  return descriptorsByQuery.get(query);
}

function wrapMethod({ prototype }, methodName, { onCall, onResult }) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = function callMethod(...args) {
    onCall?.(this, args);
    const result = originalMethod.apply(this, args);
    onResult?.(result, this, args);
    return result;
  };
}

/** Has each query that `methodName` derives carry a descriptor, with its arguments added to `listName`. */
function trackQueryMethod(methodName, listName) {
  wrapMethod(Query, methodName, {
    onResult(derivedQuery, query, args) {
      const descriptor = getDescriptor(query);
      if (!descriptor) return;
      const addition = listName &&
        typeof args[0] === 'string' && { [listName]: [...descriptor[listName], args] };
      descriptorsByQuery.set(derivedQuery, { ...descriptor, ...addition });
    },
  });
}

/** Makes the Admin SDK in this process refuse a query that has no index, as a real project does. */
export function enforceIndexes(indexesFile) {
  const findMissingIndex = loadIndexCoverage(indexesFile);

  function assertIndexed(query) {
    const descriptor = getDescriptor(query);
    const missingIndex = descriptor && findMissingIndex(descriptor);
    if (missingIndex) throw new Error(`query requires the index ${JSON.stringify(missingIndex)}`);
  }

  wrapMethod(Firestore, 'collectionGroup', {
    onResult: (query, database, [collectionPath]) =>
      descriptorsByQuery.set(query, {
        collectionPath,
        isCollectionGroup: true,
        filters: [],
        order: [],
      }),
  });
  trackQueryMethod('where', 'filters');
  trackQueryMethod('orderBy', 'order');
  ['limit', 'select', 'startAfter', 'startAt', 'endAt', 'endBefore'].forEach((methodName) =>
    trackQueryMethod(methodName),
  );
  ['get', 'count', 'stream'].forEach((methodName) =>
    wrapMethod(Query, methodName, { onCall: assertIndexed }),
  );
  wrapMethod(Transaction, 'get', { onCall: (transaction, [query]) => assertIndexed(query) });
}
