/**
 * Reserves `count` consecutive item numbers in `batch` and returns the first. The commit fails if
 * another writer reserved numbers in between, so call it inside retryOnConflict.
 */
export async function reserveItemNumbers(batch, projectRef, count) {
  const counter = await projectRef.collection('counters').doc('backlogItems').get();
  const lastNumber = counter.get('lastNumber') ?? 0;
  const fields = { lastNumber: lastNumber + count };
  if (counter.exists) {
    batch.update(counter.ref, fields, { lastUpdateTime: counter.updateTime });
  } else {
    batch.create(counter.ref, fields);
  }
  return lastNumber + 1;
}
