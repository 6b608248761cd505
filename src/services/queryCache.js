import { sumNumbers } from '../../domain/collections.js';

// Android's AsyncStorage holds 6 MB, at most 2 MB a row, shared with the sign-in, queue and drafts.
const MAX_CACHE_BYTES = 4_000_000;
const MAX_QUERY_BYTES = 3_000_000;
const TARGET_ROW_BYTES = 500_000;
const LARGE_RESULT_BYTES = 20_000;

/** Packs documents into rows. A result over MAX_QUERY_BYTES keeps only its leading documents. */
function packRows(documents) {
  const encoder = new TextEncoder();
  const rows = [];
  let rowBytes = Infinity;
  let byteCount = 0;
  for (const document of documents) {
    const documentBytes = encoder.encode(JSON.stringify(document)).length;
    if (byteCount + documentBytes > MAX_QUERY_BYTES) break;
    if (rowBytes + documentBytes > TARGET_ROW_BYTES) {
      rows.push([]);
      rowBytes = 0;
    }
    rows.at(-1).push(document);
    rowBytes += documentBytes;
    byteCount += documentBytes;
  }
  return { rows, byteCount };
}

// Large results go first, so that one search cannot evict the small ones that start-up needs.
function findKeyToEvict(index) {
  const queryKeys = [...index.keys()];
  return queryKeys.find((key) => index.get(key).byteCount > LARGE_RESULT_BYTES) ?? queryKeys[0];
}

/** Persists the latest server result of each query under `prefix`, evicting the oldest first. */
export function createQueryCache(versionedStorage, prefix) {
  const indexKey = `${prefix}index`;
  // Maps a query key to `{ rowCount, byteCount, receivedAt }`, oldest first.
  const indexPromise = versionedStorage.readRow(indexKey).then((entries) => new Map(entries));
  const unsavedResults = new Map();
  let isFlushing = false;
  let isClosed = false;

  function listRowKeys(queryKey, rowCount) {
    return Array.from({ length: rowCount }, (_, index) => `${prefix}${queryKey}/${index}`);
  }

  function evictQuery(index, queryKey) {
    const rowKeys = listRowKeys(queryKey, index.get(queryKey)?.rowCount ?? 0);
    index.delete(queryKey);
    return rowKeys.map(versionedStorage.removeRow);
  }

  function writeResult(index, queryKey, { documents, receivedAt }) {
    const { rows, byteCount } = packRows(documents);
    const operations = evictQuery(index, queryKey);
    // The key is stored twice: in the index and with the row.
    index.set(queryKey, {
      rowCount: rows.length,
      byteCount: byteCount + 2 * queryKey.length,
      receivedAt,
    });
    while (sumNumbers([...index.values()].map((entry) => entry.byteCount)) > MAX_CACHE_BYTES) {
      operations.push(...evictQuery(index, findKeyToEvict(index)));
    }
    // The index goes first, so an interrupted write leaves no row that eviction cannot find.
    operations.push(versionedStorage.writeRow(indexKey, [...index]));
    const rowKeys = listRowKeys(queryKey, rows.length);
    operations.push(
      ...rows.map((row, rowIndex) => versionedStorage.writeRow(rowKeys[rowIndex], row)),
    );
    return Promise.all(operations);
  }

  async function flushResults() {
    isFlushing = true;
    const index = await indexPromise;
    for (const [queryKey, result] of unsavedResults) {
      if (isClosed) break;
      unsavedResults.delete(queryKey);
      await writeResult(index, queryKey, result).catch((error) =>
        console.warn(`Cache write failed: ${error.message}`),
      );
    }
    isFlushing = false;
  }

  /** Writes in the background. Only the latest of several results for a query is written. */
  function saveResult(queryKey, result) {
    unsavedResults.set(queryKey, result);
    if (!isFlushing) flushResults();
  }

  async function loadResult(queryKey) {
    const entry = (await indexPromise).get(queryKey);
    if (!entry) return null;
    const rows = await Promise.all(
      listRowKeys(queryKey, entry.rowCount).map(versionedStorage.readRow),
    );
    return rows.includes(null) ? null : { documents: rows.flat(), receivedAt: entry.receivedAt };
  }

  /** Returns every cached document of a collection, each in its most recently saved version. */
  async function loadCollection(collectionPath) {
    const queryKeys = [...(await indexPromise).keys()].filter(
      (queryKey) => JSON.parse(queryKey).collectionPath === collectionPath,
    );
    const results = await Promise.all(queryKeys.map(loadResult));
    const documents = results.flatMap((result) => result?.documents ?? []);
    return {
      documents: [...new Map(documents.map((document) => [document.id, document])).values()],
    };
  }

  async function removeResults(isMatch) {
    [...unsavedResults.keys()]
      .filter(isMatch)
      .forEach((queryKey) => unsavedResults.delete(queryKey));
    const index = await indexPromise;
    if (isClosed) return;
    const removals = [...index.keys()]
      .filter(isMatch)
      .flatMap((queryKey) => evictQuery(index, queryKey));
    await Promise.all([...removals, versionedStorage.writeRow(indexKey, [...index])]);
  }

  function closeCache() {
    isClosed = true;
  }

  return { saveResult, loadResult, loadCollection, removeResults, closeCache };
}
