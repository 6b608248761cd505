/** Returns services that behave as the SDKs do with no network. */
export function createUnreachableServices({ auth, database }) {
  function subscribeToQuery(descriptor, onResult) {
    queueMicrotask(() => onResult({ documents: [], isFromCache: true }));
    return () => {};
  }
  return {
    isOnline: false,
    database: { ...database, subscribeToQuery },
    auth: { ...auth, subscribeToUserId: () => () => {} },
  };
}
