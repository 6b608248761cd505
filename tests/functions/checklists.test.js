import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import { pollUntil } from '../support/polling.js';
import {
  createRemovedMember,
  createServerProject,
  createServerTeam,
  driver,
  fetchStoredFields,
} from '../support/serverTeam.js';
import { fetchEventKinds, fetchStoredRecord } from '../support/storedRecords.js';

const PERMISSION_DENIED = { code: 'permission-denied' };
let team;

beforeAll(async () => {
  team = await createServerTeam();
  team.removedMember = await createRemovedMember(team, 'manager');
});

function createItem(checklistId) {
  return createRecord(team.manager, team.projectId, 'checklistItems', {
    checklistId,
    text: 'Pay',
  });
}

function updateItem(actor, fields) {
  return updateRecord(team[actor], team.projectId, 'checklistItems', fields);
}

async function createChecklist(itemCount) {
  const checklistId = await createRecord(team.manager, team.projectId, 'checklists', {
    title: 'Beta',
  });
  const itemIds = await Promise.all(
    Array.from({ length: itemCount }, () => createItem(checklistId)),
  );
  return { checklistId, itemIds };
}

test('a note keeps the user who checked the item', async () => {
  const [id] = (await createChecklist(1)).itemIds;
  await updateItem('engineer', { id, checked: true });
  const { revision } = await fetchStoredRecord(team.projectId, 'checklistItems', id);

  await updateItem('manager', { id, note: 'Pixel 8', baseRevision: revision });

  expect((await fetchStoredRecord(team.projectId, 'checklistItems', id)).checkedBy).toBe(
    team.engineer.userId,
  );
});

test('unchecking clears who checked the item, and when', async () => {
  const [id] = (await createChecklist(1)).itemIds;
  await updateItem('engineer', { id, checked: true });

  await updateItem('manager', { id, checked: false });

  expect(await fetchStoredRecord(team.projectId, 'checklistItems', id)).toMatchObject({
    checkedBy: null,
    checkedAt: null,
  });
});

test('concurrent checks of two items are both counted', async () => {
  const { checklistId, itemIds } = await createChecklist(3);

  await Promise.all([
    updateItem('manager', { id: itemIds[0], checked: true }),
    updateItem('engineer', { id: itemIds[1], checked: true }),
  ]);

  expect(await fetchStoredRecord(team.projectId, 'checklists', checklistId)).toMatchObject({
    itemCount: 3,
    checkedCount: 2,
  });
});

test('an item that two users check concurrently is counted once', async () => {
  const { checklistId, itemIds } = await createChecklist(1);
  const fields = { id: itemIds[0], checked: true };

  await Promise.all([updateItem('manager', fields), updateItem('engineer', fields)]);

  expect((await fetchStoredRecord(team.projectId, 'checklists', checklistId)).checkedCount).toBe(1);
});

test('checking the last two items concurrently writes one completion event', async () => {
  const { checklistId, itemIds } = await createChecklist(2);

  await Promise.all(itemIds.map((id) => updateItem('engineer', { id, checked: true })));

  const eventKinds = await pollUntil(
    () => fetchEventKinds(team.projectId, checklistId),
    (kinds) => kinds.length > 1,
    { path: 'events' },
  );
  expect(eventKinds).toEqual(['checklist.created', 'checklist.completed']);
});

test('deleting a checked item lowers both counters', async () => {
  const { checklistId, itemIds } = await createChecklist(2);
  await updateItem('engineer', { id: itemIds[0], checked: true });

  await deleteRecord(team.engineer, team.projectId, 'checklistItems', itemIds[0]);

  expect(await fetchStoredRecord(team.projectId, 'checklists', checklistId)).toMatchObject({
    itemCount: 1,
    checkedCount: 0,
  });
});

test.each(['stakeholder', 'outsider', 'removedMember'])(
  '%s cannot check an item',
  async (actor) => {
    const [id] = (await createChecklist(1)).itemIds;

    await expect(updateItem(actor, { id, checked: true })).rejects.toMatchObject(PERMISSION_DENIED);
  },
);

test('the item past the limit of 200 is rejected', async () => {
  const { checklistId } = await createChecklist(0);
  await driver.database
    .doc(`projects/${team.projectId}/checklists/${checklistId}`)
    .update({ itemCount: 199 });
  await createItem(checklistId);

  await expect(createItem(checklistId)).rejects.toMatchObject({
    details: { limitName: 'checklistSize' },
  });
});

test('an item cannot be added to another project’s checklist', async () => {
  const checklistId = await createRecord(team.outsider, team.otherProjectId, 'checklists', {
    title: 'Beta',
  });

  await expect(createItem(checklistId)).rejects.toMatchObject({ code: 'not-found' });
});

test('a check that overlaps the deletion of its checklist is rejected', async () => {
  const { checklistId, itemIds } = await createChecklist(1);
  await driver.database.doc(`projects/${team.projectId}/checklists/${checklistId}`).delete();

  await expect(updateItem('manager', { id: itemIds[0], checked: true })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('an item cannot move to another checklist', async () => {
  const [id] = (await createChecklist(1)).itemIds;
  const { checklistId } = await createChecklist(0);

  await expect(updateItem('manager', { id, checklistId })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

describe('deleting one of two checklists', () => {
  let projectRef;

  beforeAll(async () => {
    const { projectId, manager } = await createServerProject();
    projectRef = driver.database.doc(`projects/${projectId}`);
    for (const checklistId of ['deleted', 'retained']) {
      const itemFields = { id: `${checklistId}-item`, checklistId, text: 'Pay' };
      await createRecord(manager, projectId, 'checklists', { id: checklistId, title: 'Beta' });
      await createRecord(manager, projectId, 'checklistItems', itemFields);
    }
    await deleteRecord(manager, projectId, 'checklists', 'deleted');
  });

  test('deletes only its own items', async () => {
    const { docs } = await projectRef.collection('checklistItems').get();

    expect(docs.map(({ id }) => id)).toEqual(['retained-item']);
  });

  test('subtracts it and its items from the summary', async () => {
    const { recordCounts } = await fetchStoredFields(`${projectRef.path}/summaries/overview`);

    expect(recordCounts).toMatchObject({ checklists: 1, checklistItems: 1 });
  });
});
