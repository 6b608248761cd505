import { applyExtremeContent } from './extremeContent.js';

/**
 * Counts document reads, open listeners and unanswered ones in `probe`. When `probe.fault` is
 * `{ collectionName, state, errorCode? }`, queries of that collection stay `loading`, are `empty`
 * or fail with an `error`. `probe.fieldOverrides` maps a document id to fields that replace the
 * stored ones, and `probe.generatedId` replaces each new document id.
 * `probe.isReadOnly` keeps a visit from marking anything as read, and `probe.hasExtremeContent`
 * replaces names and amounts with the longest ones.
 */
export function instrumentDatabase(database, probe) {
  Object.assign(probe, { readCount: 0, listenerCount: 0, pendingCount: 0 });
  const unsubscribeFunctions = new Set();

  function overrideFields(document) {
    return { ...document, ...probe.fieldOverrides[document.id] };
  }

  function subscribeToQuery(descriptor, onResult, onError) {
    if (probe.fault && descriptor.collectionPath.endsWith(probe.fault.collectionName)) {
      probe.isFaultReached = true;
      const { state, errorCode = 'internal' } = probe.fault;
      if (state === 'error') queueMicrotask(() => onError({ code: errorCode }));
      if (state === 'empty') queueMicrotask(() => onResult({ documents: [], isFromCache: false }));
      return () => {};
    }

    const countedDocuments = new WeakSet();
    let isPending = true;

    function endPending() {
      if (isPending) probe.pendingCount -= 1;
      isPending = false;
    }

    function handleError(error) {
      endPending();
      onError(error);
    }

    function handleResult(result) {
      if (!result.isFromCache) endPending();
      const newDocuments = result.isFromCache
        ? []
        : result.documents.filter((document) => !countedDocuments.has(document));
      newDocuments.forEach((document) => countedDocuments.add(document));
      probe.readCount += newDocuments.length;
      const documents = probe.hasExtremeContent
        ? result.documents.map(applyExtremeContent)
        : result.documents;
      onResult({
        ...result,
        documents: probe.fieldOverrides ? documents.map(overrideFields) : documents,
      });
    }

    probe.listenerCount += 1;
    probe.pendingCount += 1;
    const unsubscribe = database.subscribeToQuery(descriptor, handleResult, handleError);
    unsubscribeFunctions.add(unsubscribe);
    return () => {
      probe.listenerCount -= 1;
      endPending();
      unsubscribeFunctions.delete(unsubscribe);
      unsubscribe();
    };
  }

  async function fetchDocuments(descriptor) {
    const documents = await database.fetchDocuments(descriptor);
    probe.readCount += documents.length;
    return documents;
  }

  function generateId() {
    return probe.generatedId ?? database.generateId();
  }

  function unsubscribeListeners() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  const skipWrite = async () => {};
  const writeOverrides = probe.isReadOnly && {
    setDocument: skipWrite,
    updateDocument: skipWrite,
    runInTransaction: skipWrite,
  };
  return {
    ...database,
    ...writeOverrides,
    subscribeToQuery,
    fetchDocuments,
    generateId,
    unsubscribeListeners,
  };
}
