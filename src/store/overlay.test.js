import { backlogItemType } from '../../domain/records/backlogItem.js';
import { buildSummaryQuery } from '../services/queries/projects.js';
import { buildMutationEntry } from './mutationEntry.js';
import { overlayWrite, overlayWrites } from './overlay.js';

const ITEMS_QUERY = { collectionPath: 'projects/p/backlogItems', order: [['number', 'desc']] };
const ITEM = {
  id: 'item',
  number: 7,
  title: 'Saved cards',
  points: 8,
  status: 'todo',
  sprintId: 'sprint',
  version: 1,
};

function buildEntry({
  before = ITEM,
  fields = { status: 'done' },
  recordId = ITEM.id,
  ...entryFields
} = {}) {
  const project = { id: 'p', timezone: 'UTC' };
  const time = Date.parse('2027-01-13T12:00Z');
  const entry = buildMutationEntry(backlogItemType, {
    id: 'mutation',
    project,
    userId: 'ana',
    time,
    recordId,
    before,
    fields,
  });
  return { ...entry, sequence: 10, status: 'pending', ...entryFields };
}

function buildStatusQuery(status) {
  return { ...ITEMS_QUERY, filters: [['status', '==', status]] };
}

test('an update keeps a teammate’s change to another field', () => {
  const documents = overlayWrite(ITEMS_QUERY, [{ ...ITEM, title: 'Renamed' }], buildEntry());

  expect(documents).toMatchObject([{ title: 'Renamed', status: 'done' }]);
});

test('an updated record leaves a query that it no longer matches', () => {
  expect(overlayWrite(buildStatusQuery('todo'), [ITEM], buildEntry())).toEqual([]);
});

test('an updated record joins a query that it now matches', () => {
  expect(overlayWrite(buildStatusQuery('done'), [], buildEntry())).toMatchObject([{ id: 'item' }]);
});

test('a new item sorts as the highest number', () => {
  const entry = buildEntry({ recordId: 'new', before: null, fields: { title: 'New' } });

  expect(overlayWrites(ITEMS_QUERY, [ITEM], [entry]).map(({ id }) => id)).toEqual(['new', 'item']);
});

test('a deleted record leaves the result', () => {
  expect(overlayWrite(ITEMS_QUERY, [ITEM], buildEntry({ fields: null }))).toEqual([]);
});

test('a committed write shows until the snapshot reaches its version', () => {
  const entry = buildEntry({ status: 'committed', version: 2 });

  expect(overlayWrite(ITEMS_QUERY, [ITEM], entry)).toMatchObject([{ status: 'done' }]);
});

test('a committed write does not hide a later version', () => {
  const entry = buildEntry({ status: 'committed', version: 2 });

  expect(
    overlayWrite(ITEMS_QUERY, [{ ...ITEM, status: 'doing', version: 3 }], entry),
  ).toMatchObject([{ status: 'doing' }]);
});

test('a rejected write is rolled back', () => {
  expect(overlayWrite(ITEMS_QUERY, [ITEM], buildEntry({ status: 'rejected' }))).toEqual([ITEM]);
});

test('a pending write is added to the summary', () => {
  const summary = { id: 'overview', donePoints: 2 };

  expect(overlayWrite(buildSummaryQuery('p'), [summary], buildEntry())).toMatchObject([
    { donePoints: 10 },
  ]);
});

test('a summary that arrives before the reply does not count the write twice', () => {
  const summary = { id: 'overview', donePoints: 10, appliedSequences: { ana: 10 } };

  expect(overlayWrite(buildSummaryQuery('p'), [summary], buildEntry())).toMatchObject([
    { donePoints: 10 },
  ]);
});

test('a pending write is added to the active sprint’s history', () => {
  const sprint = { id: 'sprint', status: 'active', doneDeltas: {} };

  const [overlaidSprint] = overlayWrite(
    { collectionPath: 'projects/p/sprints' },
    [sprint],
    buildEntry(),
  );

  expect(overlaidSprint.doneDeltas).toEqual({ '2027-01-13': 8 });
});
