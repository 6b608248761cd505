import { RECENT_RECORD_SOURCES } from '../config/recentRecords.js';
import { buildDocListingsQuery } from '../services/queries/docs.js';
import { buildLatestRecordsQuery } from '../services/queries/workspace.js';
import { useCurrentProject } from './useCurrentProject.js';
import { combineQueryResults, useLiveQueries } from './useLiveQuery.js';

const RECORD_COUNT = 5;
const COLLECTION_NAMES = Object.keys(RECENT_RECORD_SOURCES);

function buildRecentRecordsQuery(projectId, collectionName) {
  const query =
    collectionName === 'docs'
      ? buildDocListingsQuery(projectId)
      : buildLatestRecordsQuery(projectId, collectionName);
  return { ...query, limit: RECORD_COUNT };
}

/** Returns a query result whose `data` is the latest `{ collectionName, record }`, newest first. */
export function useRecentRecords() {
  const projectId = useCurrentProject().id;
  const result = combineQueryResults(
    useLiveQueries(COLLECTION_NAMES.map((name) => buildRecentRecordsQuery(projectId, name))),
  );
  if (result.status !== 'ready') return result;

  const data = result.data
    .flatMap((records, index) =>
      records.map((record) => ({ collectionName: COLLECTION_NAMES[index], record })),
    )
    .sort((first, second) => second.record.updatedAt - first.record.updatedAt)
    .slice(0, RECORD_COUNT);
  return { ...result, data };
}
