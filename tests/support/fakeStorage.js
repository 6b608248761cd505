/** An in-memory AsyncStorage with Android's limits: 2 MB a row and 6 MB in all. */
export function createFakeStorage({
  maxRowBytes = 2_000_000,
  maxTotalBytes = 6_000_000,
  initialRows = {},
} = {}) {
  const rows = new Map(Object.entries(initialRows));

  async function setItem(key, value) {
    let totalBytes = Buffer.byteLength(value);
    for (const [otherKey, otherValue] of rows) {
      if (otherKey !== key) totalBytes += Buffer.byteLength(otherValue);
    }
    if (Buffer.byteLength(value) > maxRowBytes || totalBytes > maxTotalBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    rows.set(key, value);
  }

  return {
    rows,
    setItem,
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    removeItem: async (key) => rows.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
