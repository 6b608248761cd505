import { createIsolatedDatabase } from '../../dev/server/isolatedDatabase.js';
import { getItemCounterRef, reserveItemNumbers } from '../../functions/src/backlog/itemNumbers.js';

const { database } = createIsolatedDatabase();

function createCounterRef() {
  return getItemCounterRef(database.collection('projects').doc());
}

test('concurrent callers of a counter that was just written get distinct ranges', async () => {
  const counterRef = createCounterRef();
  const { writeTime } = await counterRef.set({ lastNumber: 10 });
  const counter = await database.runTransaction((transaction) => transaction.get(counterRef), {
    readOnly: true,
    readTime: writeTime,
  });

  const firstNumbers = await Promise.all(
    Array.from({ length: 3 }, () => reserveItemNumbers(database.batch(), counter, 5)),
  );

  expect(firstNumbers.sort()).toEqual([11, 16, 21]);
});

test('a batch that is not committed uses no number of an idle counter', async () => {
  const counterRef = createCounterRef();
  await reserveItemNumbers(database.batch(), await counterRef.get(), 1);

  expect(await reserveItemNumbers(database.batch(), await counterRef.get(), 1)).toBe(1);
});
