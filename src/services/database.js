import {
  collection,
  collectionGroup,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

/** A field value that the server replaces with the commit time. */
export const SERVER_TIME = serverTimestamp();

// By convention a field named `…At` holds an instant, which the app keeps in epoch milliseconds.
function encodeFilterValue(fieldName, value) {
  return fieldName.endsWith('At') && typeof value === 'number'
    ? Timestamp.fromMillis(value)
    : value;
}

function buildReference(firestore, descriptor) {
  const { collectionPath, isCollectionGroup, documentId, filters = [], order = [] } = descriptor;
  if (documentId) return doc(firestore, collectionPath, documentId);
  return query(
    isCollectionGroup
      ? collectionGroup(firestore, collectionPath)
      : collection(firestore, collectionPath),
    ...filters.map(([fieldName, operator, value]) =>
      where(fieldName, operator, encodeFilterValue(fieldName, value)),
    ),
    ...order.map(([fieldName, direction]) => orderBy(fieldName, direction)),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}

/** Returns `{ id, ...fields }` with top-level timestamps in epoch milliseconds, or null. */
function serializeDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Timestamp) fields[name] = value.toMillis();
  }
  return { ...fields, id: snapshot.id };
}

/** Unchanged documents keep their identity from `previousDocuments`, so memoized rows skip renders. */
function serializeSnapshot(snapshot, previousDocuments = []) {
  if (!snapshot.docs) return snapshot.exists() ? [serializeDocument(snapshot)] : [];

  const documents = [...previousDocuments];
  for (const change of snapshot.docChanges()) {
    if (change.oldIndex >= 0) documents.splice(change.oldIndex, 1);
    if (change.newIndex >= 0) documents.splice(change.newIndex, 0, serializeDocument(change.doc));
  }
  return documents;
}

export function createDatabaseService(firestore) {
  /** `isFromCache` results are incomplete: an offline listener can emit an empty one. */
  function subscribeToQuery(descriptor, onResult, onError) {
    let documents = [];
    return onSnapshot(
      buildReference(firestore, descriptor),
      { includeMetadataChanges: true },
      (snapshot) => {
        documents = serializeSnapshot(snapshot, documents);
        onResult({ documents, isFromCache: snapshot.metadata.fromCache });
      },
      onError,
    );
  }

  async function fetchDocuments(descriptor) {
    const fetchSnapshot = descriptor.documentId ? getDocFromServer : getDocsFromServer;
    return serializeSnapshot(await fetchSnapshot(buildReference(firestore, descriptor)));
  }

  /** Unlike a plain write, a transaction rejects when the server is unreachable. */
  function runInTransaction(operation) {
    return runTransaction(firestore, async (transaction) =>
      operation({
        getDocument: async (path) => serializeDocument(await transaction.get(doc(firestore, path))),
        setDocument: (path, fields) => transaction.set(doc(firestore, path), fields),
        updateDocument: (path, fields) => transaction.update(doc(firestore, path), fields),
      }),
    );
  }

  // The SDK detects a restored connection only through browser events, and backs off for up to 60 s.
  async function resetConnection() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  return {
    subscribeToQuery,
    fetchDocuments,
    runInTransaction,
    resetConnection,
    generateId: () => doc(collection(firestore, 'ids')).id,
    setDocument: (path, fields, options = {}) => setDoc(doc(firestore, path), fields, options),
    updateDocument: (path, fields) => updateDoc(doc(firestore, path), fields),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)),
  };
}
