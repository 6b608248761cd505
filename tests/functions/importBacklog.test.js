import { createRecord, updateRecord } from '../../dev/projectActions.js';
import { parseBacklogCsv } from '../../domain/csv/backlogCsv.js';
import { formatBacklogCsv } from '../../domain/csv/exportCsv.js';
import { readRecord } from '../../functions/src/common/documents.js';
import { importRows } from '../../src/services/imports.js';
import { getTestDate } from '../support/clients.js';
import { createServerProject, driver, fetchStoredFields } from '../support/serverTeam.js';

const BACKLOG_CSV =
  'Key,Title,Points,Status\nA-1,Saved cards,8,Done\nA-2,Refunds,3,To do\nA-3,Tax,,To do';

function generateBacklogCsv(rowCount) {
  return ['Title', ...Array.from({ length: rowCount }, (_, index) => `Item ${index}`)].join('\n');
}

function importBacklog({ projectId, manager }, text, { onProgress, ...parseOptions } = {}) {
  const { rows } = parseBacklogCsv(text, parseOptions);
  return importRows(manager.callFunction, {
    projectId,
    collectionName: 'backlogItems',
    rows,
    onProgress,
  });
}

async function fetchCollection({ projectId }, collectionName, orderField = 'createdAt') {
  const snapshot = await driver.database
    .collection(`projects/${projectId}/${collectionName}`)
    .orderBy(orderField)
    .get();
  return snapshot.docs.map(readRecord);
}

function fetchItems(project) {
  return fetchCollection(project, 'backlogItems', 'number');
}

function getSummaryPath({ projectId }) {
  return `projects/${projectId}/summaries/overview`;
}

function setItemCount(project, itemCount) {
  return driver.database
    .doc(getSummaryPath(project))
    .update({ 'recordCounts.backlogItems': itemCount });
}

describe('a first backlog import', () => {
  let project;
  beforeAll(async () => {
    project = await createServerProject();
    await createRecord(project.manager, project.projectId, 'backlogItems', {
      title: 'Typed',
      points: 1,
    });
    await importBacklog(project, BACKLOG_CSV);
  });

  test('numbers the items after the existing ones, in file order', async () => {
    const items = await fetchItems(project);

    expect(items.map(({ number, title }) => `${number} ${title}`)).toEqual([
      '1 Typed',
      '2 Saved cards',
      '3 Refunds',
      '4 Tax',
    ]);
  });

  test('stores the same fields as the editor does', async () => {
    const [typedItem, importedItem] = await fetchItems(project);

    expect(Object.keys(importedItem).sort()).toEqual(Object.keys(typedItem).sort());
  });

  test('gives an item that arrives done no finish time', async () => {
    expect((await fetchItems(project))[1]).toMatchObject({ status: 'done', doneAt: null });
  });

  test('keeps the summary equal to a recount', async () => {
    expect(await fetchStoredFields(getSummaryPath(project))).toMatchObject({
      recordCounts: { backlogItems: 4 },
      itemCounts: { todo: 3, done: 1 },
      totalPoints: 12,
      donePoints: 8,
      unestimatedItemCount: 1,
    });
  });
});

describe('a second backlog import', () => {
  let project;
  beforeEach(async () => {
    project = await createServerProject();
    await importBacklog(project, BACKLOG_CSV);
  });

  async function updateSecondItem(fields) {
    const [, { id }] = await fetchItems(project);
    await updateRecord(project.manager, project.projectId, 'backlogItems', { id, ...fields });
  }

  test('updates changed rows and adds only new ones', async () => {
    const text = `${BACKLOG_CSV.replace('Refunds', 'Returns')}\nA-4,Receipts,2,To do`;

    expect(await importBacklog(project, text)).toEqual({ createdCount: 1, updatedCount: 1 });
  });

  test('keeps the fields that the file does not have', async () => {
    await updateSecondItem({ isBlocked: true });

    await importBacklog(project, 'Key,Title\nA-2,Returns');

    expect((await fetchItems(project))[1]).toMatchObject({
      title: 'Returns',
      points: 3,
      isBlocked: true,
    });
  });

  test('updates the counters and the burndown of an active sprint', async () => {
    const { manager, projectId } = project;
    const sprintFields = { name: 'Sprint 1', startDate: getTestDate(), endDate: getTestDate(13) };
    const sprintId = await createRecord(manager, projectId, 'sprints', sprintFields);
    await updateSecondItem({ sprintId });
    await manager.callFunction('startSprint', { projectId, sprintId });

    await importBacklog(project, 'Key,Title,Points,Status\nA-2,Refunds,5,Done');

    expect(await fetchStoredFields(`projects/${projectId}/sprints/${sprintId}`)).toMatchObject({
      totalPoints: 5,
      donePoints: 5,
      itemCounts: { todo: 0, done: 1 },
      scopeDeltas: { [getTestDate()]: 2 },
      doneDeltas: { [getTestDate()]: 5 },
    });
  });

  test('of the project’s own export changes nothing', async () => {
    const { manager, projectId } = project;
    await createRecord(manager, projectId, 'backlogItems', {
      title: '=Typed',
      assigneeId: manager.userId,
    });
    const members = await fetchCollection(project, 'memberships', 'userId');
    const text = formatBacklogCsv(await fetchItems(project), {
      project: { keyPrefix: 'CHK' },
      members,
      sprints: [],
    });

    expect(await importBacklog(project, text, { members })).toEqual({
      createdCount: 0,
      updatedCount: 0,
    });
  });
});

test('two concurrent imports of one file count each item once', async () => {
  const project = await createServerProject();

  await Promise.all([importBacklog(project, BACKLOG_CSV), importBacklog(project, BACKLOG_CSV)]);

  expect(await fetchStoredFields(getSummaryPath(project))).toMatchObject({
    recordCounts: { backlogItems: 3 },
    totalPoints: 11,
  });
});

describe('an import of several batches', () => {
  const onProgress = jest.fn();
  let project;
  beforeAll(async () => {
    project = await createServerProject();
    await importBacklog(project, generateBacklogCsv(251), { onProgress });
  });

  test('reports progress after each batch', () => {
    expect(onProgress.mock.calls).toEqual([[250], [251]]);
  });

  test('writes one event', async () => {
    expect(await fetchCollection(project, 'events')).toMatchObject([
      { kind: 'backlog.imported', detail: '251 added, 0 updated' },
    ]);
  });

  test('can be repeated in a full project', async () => {
    await setItemCount(project, 20_000);

    expect(await importBacklog(project, generateBacklogCsv(251))).toEqual({
      createdCount: 0,
      updatedCount: 0,
    });
  });
});

test.each([2, 251])(
  'an import of %i rows that would pass the item limit writes nothing',
  async (rowCount) => {
    const project = await createServerProject();
    await setItemCount(project, 20_001 - rowCount);

    await expect(importBacklog(project, generateBacklogCsv(rowCount))).rejects.toMatchObject({
      code: 'limit-exceeded',
    });
    expect(await fetchItems(project)).toEqual([]);
  },
);
