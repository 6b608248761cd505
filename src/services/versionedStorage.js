const FORMAT_VERSION = 1;

export const PREFERENCES_KEY = 'milepost/preferences';
export const USERS_PREFIX = 'milepost/users/';

export function getUserPrefix(userId) {
  return `${USERS_PREFIX}${userId}/`;
}

/**
 * Stores JSON rows with a format version on top of AsyncStorage. Operations run in call order, so a
 * removal is never overtaken by an earlier write.
 */
export function createVersionedStorage(storage) {
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    // The caller receives the rejection through `result`.
    lastOperation = result.catch(() => {});
    return result;
  }

  // An unreadable row stays stored and counts as absent, so that the app still starts.
  async function loadValue(key) {
    try {
      const row = await storage.getItem(key);
      return row === null ? null : JSON.parse(row).value;
    } catch (error) {
      console.warn(`Reading row ${key} failed: ${error.message}`);
      return null;
    }
  }

  async function listKeys(isMatch) {
    return (await storage.getAllKeys()).filter(isMatch);
  }

  /** Returns the values of all rows under `prefix`, by the rest of their key. */
  function readRows(prefix) {
    return enqueueOperation(async () => {
      const keys = await listKeys((key) => key.startsWith(prefix));
      const entries = keys.map(async (key) => [key.slice(prefix.length), await loadValue(key)]);
      return Object.fromEntries((await Promise.all(entries)).filter(([, value]) => value !== null));
    });
  }

  return {
    readRows,
    readRow: (key) => enqueueOperation(() => loadValue(key)),
    writeRow: (key, value) =>
      enqueueOperation(() =>
        storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
      ),
    removeRow: (key) => enqueueOperation(() => storage.removeItem(key)),
    removeMatchingRows: (isMatch) =>
      enqueueOperation(async () => {
        const keys = await listKeys(isMatch);
        if (keys.length > 0) await storage.multiRemove(keys);
      }),
  };
}
