import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { createQueryResultSelector } from '../store/queryResult.js';
import { useSession } from './useSession.js';

/** Returns one `{ status, data, errorCode, retry }` per descriptor. A null descriptor is skipped. */
export function useLiveQueries(descriptors) {
  const { queryManager } = useSession();
  // Descriptors are compared by value, so callers need not memoize them.
  const descriptorsJson = JSON.stringify(descriptors);
  const stableDescriptors = useMemo(() => JSON.parse(descriptorsJson), [descriptorsJson]);

  useEffect(() => {
    const releaseFunctions = stableDescriptors.filter(Boolean).map(queryManager.retainQuery);
    return () => releaseFunctions.forEach((release) => release());
  }, [queryManager, stableDescriptors]);

  const selectResults = useMemo(() => {
    const selectors = stableDescriptors.map(createQueryResultSelector);
    return (state) => selectors.map((selectResult) => selectResult(state));
  }, [stableDescriptors]);
  const results = useSelector(selectResults, shallowEqual);

  return useMemo(
    () =>
      results.map((result, index) => ({
        ...result,
        retry: () => queryManager.retryQuery(stableDescriptors[index]),
      })),
    [queryManager, results, stableDescriptors],
  );
}

/** `data` is an array for a collection query, and one document for a `documentId` query. */
export function useLiveQuery(descriptor) {
  return useLiveQueries([descriptor])[0];
}

/** Returns the first result that is not ready, or else one whose `data` lists each result's data. */
export function combineQueryResults(results) {
  const unreadyResults = results.filter(({ status }) => status !== 'ready');
  if (unreadyResults.length === 0) {
    return { status: 'ready', data: results.map(({ data }) => data) };
  }
  return { ...unreadyResults[0], retry: () => unreadyResults.forEach((result) => result.retry()) };
}
