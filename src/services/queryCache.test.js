import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeStorage } from '../../tests/support/fakeStorage.js';
import { createQueryCache } from './queryCache.js';
import { createVersionedStorage } from './versionedStorage.js';

function openCache(storage) {
  return createQueryCache(createVersionedStorage(storage), 'cache/');
}

function createResult(megabyteCount) {
  const documents = Array.from({ length: megabyteCount * 10 }, (_, id) => ({
    id,
    body: 'é'.repeat(49_000),
  }));
  return { documents, receivedAt: 1 };
}

async function saveResults(resultsByKey) {
  const storage = createFakeStorage();
  const cache = openCache(storage);
  Object.entries(resultsByKey).forEach(([queryKey, result]) => cache.saveResult(queryKey, result));
  await flushPromises();
  return storage;
}

test('a result larger than one row is restored whole', async () => {
  const storage = await saveResults({ docs: createResult(3) });

  expect((await openCache(storage).loadResult('docs')).documents).toHaveLength(30);
});

test('no row exceeds 1 MB', async () => {
  const storage = await saveResults({ docs: createResult(3) });

  expect(Math.max(...[...storage.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(
    1_000_000,
  );
});

test('loading 8 MB evicts the oldest results', async () => {
  const queryKeys = ['a', 'b', 'c', 'd'];
  const cache = openCache(
    await saveResults(Object.fromEntries(queryKeys.map((key) => [key, createResult(2)]))),
  );

  const results = await Promise.all(queryKeys.map(cache.loadResult));

  expect(results.map(Boolean)).toEqual([false, false, true, true]);
});

test('an empty result is restored as empty, not as missing', async () => {
  const storage = await saveResults({ risks: createResult(0) });

  expect(await openCache(storage).loadResult('risks')).toEqual({ documents: [], receivedAt: 1 });
});

test('a result whose write was interrupted is missing', async () => {
  const storage = await saveResults({ docs: createResult(1) });
  storage.rows.delete('cache/docs/1');

  expect(await openCache(storage).loadResult('docs')).toBeNull();
});
