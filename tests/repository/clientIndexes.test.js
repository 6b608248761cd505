import { readdirSync } from 'node:fs';
import { loadIndexCoverage } from '../../dev/server/indexCoverage.js';

const findMissingIndex = loadIndexCoverage('firestore.indexes.json');

const QUERY_BUILDERS = readdirSync('src/services/queries')
  .filter((fileName) => !fileName.endsWith('.test.js'))
  .flatMap((fileName) => Object.entries(require(`../../src/services/queries/${fileName}`)))
  .filter(([name]) => /^build\w+Query$/.test(name));

const RANGE = { startDate: '2027-01-04', endDate: '2027-01-10' };
const BACKLOG_FILTERS = ['open', 'mine', 'todo', 'doing', 'done', 'blocked', 'unplanned'];

// Any other builder is called with one, two and three ids, which covers its optional parameters.
const DEFAULT_ARGUMENT_LISTS = [['a'], ['a', 'b'], ['a', 'b', 'c']];
const ARGUMENT_LISTS = {
  buildBacklogQuery: BACKLOG_FILTERS.map((filterName) => ['p', filterName, 'u']),
  buildDecisionsQuery: [['p', RANGE]],
  buildDoneItemsQuery: [['p', RANGE]],
  buildFinishedRunsQuery: [['p', RANGE]],
  buildInboxQuery: [null, 'p'].flatMap((projectId) =>
    [false, true].map((isRecipientOnly) => [{}, { projectId, isRecipientOnly }]),
  ),
  buildLatestRecordsQuery: [
    'backlogItems',
    'bugs',
    'changeRequests',
    'checklists',
    'designItems',
    'docs',
  ].map((name) => ['p', name]),
};

test.each(QUERY_BUILDERS)('%s has its indexes', (name, buildQuery) => {
  const descriptors = (ARGUMENT_LISTS[name] ?? DEFAULT_ARGUMENT_LISTS).map((args) =>
    buildQuery(...args),
  );

  expect(descriptors.filter(Boolean).map(findMissingIndex).filter(Boolean)).toEqual([]);
});

test.each([
  [
    'an undeclared composite index',
    { collectionPath: 'risks', filters: [['open', '==', true]], order: [['title', 'asc']] },
  ],
  [
    'an undeclared collection-group index',
    { collectionPath: 'risks', isCollectionGroup: true, filters: [['open', '==', true]] },
  ],
  ['a field that is exempt from indexing', { collectionPath: 'docs', order: [['body', 'asc']] }],
])('the check reports %s', (title, descriptor) => {
  expect(findMissingIndex(descriptor)).not.toBeNull();
});
