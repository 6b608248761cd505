import { setImmediate as flushPromises } from 'node:timers/promises';
import { docType } from '../../domain/records/doc.js';
import { createFakeStorage } from '../../tests/support/fakeStorage.js';
import { createQueryCache } from '../services/queryCache.js';
import { createVersionedStorage } from '../services/versionedStorage.js';
import { buildMutationEntry } from './mutationEntry.js';
import { setDraft } from './slices/drafts.js';
import { enqueueWrite, removeWrite } from './slices/queue.js';
import { loadUserState, startUserPersistence } from './userPersistence.js';
import { createAppStore } from './index.js';

const ENTRY = { id: 'message', queuedAt: 1, fields: { body: 'x'.repeat(4000) } };

function startPersistedStore(storageOptions) {
  const storage = createFakeStorage(storageOptions);
  const versionedStorage = createVersionedStorage(storage);
  const store = createAppStore();
  const cache = createQueryCache(versionedStorage, 'cache/');
  startUserPersistence({ store, versionedStorage, cache, userId: 'ana' });

  async function loadAfterRestart() {
    await flushPromises();
    return loadUserState(createVersionedStorage(storage), 'ana');
  }
  return { store, cache, loadAfterRestart };
}

test('a message queued on full storage survives a restart', async () => {
  const { store, cache, loadAfterRestart } = startPersistedStore({ maxTotalBytes: 10_000 });
  cache.saveResult('docs', { documents: [{ body: 'x'.repeat(9000) }], receivedAt: 1 });
  await flushPromises();

  store.dispatch(enqueueWrite(ENTRY));

  expect((await loadAfterRestart()).queue.message).toMatchObject(ENTRY);
});

test('a removed entry is not restored', async () => {
  const { store, loadAfterRestart } = startPersistedStore();

  store.dispatch(enqueueWrite(ENTRY));
  store.dispatch(removeWrite(ENTRY.id));

  expect((await loadAfterRestart()).queue).toEqual({});
});

test('a draft survives a restart', async () => {
  const { store, loadAfterRestart } = startPersistedStore();

  store.dispatch(setDraft({ draftKey: 'chat/general', value: '请重启 🚀' }));

  expect((await loadAfterRestart()).drafts).toEqual({ 'chat/general': '请重启 🚀' });
});

test('a queued edit of the longest doc fits a row', async () => {
  const { store, loadAfterRestart } = startPersistedStore();
  const [before, fields] = ['旧', '新'].map((character) => ({ body: character.repeat(200_000) }));
  const project = { id: 'p', timezone: 'UTC' };

  store.dispatch(
    enqueueWrite(buildMutationEntry(docType, { id: 'edit', project, time: 1, before, fields })),
  );

  expect(Object.keys((await loadAfterRestart()).queue)).toEqual(['edit']);
});

test('a corrupt row does not keep the other rows from loading', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { store, loadAfterRestart } = startPersistedStore({
    initialRows: { 'milepost/users/ana/queue/corrupt': '{' },
  });

  store.dispatch(enqueueWrite(ENTRY));

  expect(Object.keys((await loadAfterRestart()).queue)).toEqual(['message']);
});
