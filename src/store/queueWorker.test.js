import * as fc from 'fast-check';
import { startQueueWorker } from './queueWorker.js';
import { setAuthenticatedUserId, setIsOnline } from './slices/connection.js';
import { enqueueWrite, selectQueueEntries } from './slices/queue.js';
import { createAppStore } from './index.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Queues entries 1, 2 and 3. The nth attempt fails with `errorCodes[n]`, if that is set. */
async function runQueue({ errorCodes = [], isOnline = true, authenticatedUserId = 'ana' }) {
  const store = createAppStore();
  const remainingCodes = [...errorCodes];
  const deliveredIds = [];

  async function sendEntry({ id }) {
    const code = remainingCodes.shift();
    if (code) throw Object.assign(new Error(code), { code });
    deliveredIds.push(id);
  }

  store.dispatch(setIsOnline(isOnline));
  store.dispatch(setAuthenticatedUserId(authenticatedUserId));
  startQueueWorker({ store, userId: 'ana', queueName: 'mutations', sendEntry });
  ['1', '2', '3'].forEach((id) =>
    store.dispatch(enqueueWrite({ id, queueName: 'mutations', queuedAt: 0 })),
  );
  await jest.runAllTimersAsync();
  return {
    store,
    deliveredIds,
    statuses: selectQueueEntries(store.getState()).map(({ status }) => status),
  };
}

test('delivers each entry once and in order through transient failures', async () => {
  const errorCodesArbitrary = fc.array(fc.constantFrom(null, 'internal', 'unavailable'), {
    maxLength: 7,
  });

  await fc.assert(
    fc.asyncProperty(errorCodesArbitrary, async (errorCodes) => {
      expect((await runQueue({ errorCodes })).deliveredIds).toEqual(['1', '2', '3']);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a rejected entry blocks nothing behind it', async () => {
  const { statuses } = await runQueue({ errorCodes: ['permission-denied'] });

  expect(statuses).toEqual(['rejected', 'committed', 'committed']);
});

test('rejects an entry after eight transient failures', async () => {
  const { statuses } = await runQueue({ errorCodes: Array(8).fill('internal') });

  expect(statuses[0]).toBe('rejected');
});

test('sends nothing until Auth has restored the sign-in', async () => {
  expect((await runQueue({ authenticatedUserId: null })).deliveredIds).toEqual([]);
});

test('sends nothing as another user', async () => {
  expect((await runQueue({ authenticatedUserId: 'jonas' })).deliveredIds).toEqual([]);
});

test('sends nothing while offline', async () => {
  expect((await runQueue({ isOnline: false })).deliveredIds).toEqual([]);
});

test('sends on reconnect', async () => {
  const { store, deliveredIds } = await runQueue({ isOnline: false });

  store.dispatch(setIsOnline(true));
  await jest.runAllTimersAsync();

  expect(deliveredIds).toEqual(['1', '2', '3']);
});
