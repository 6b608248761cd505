import { storeMockup } from '../../dev/demo/mockups.js';
import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import {
  createServerProject,
  createServerTeam,
  driver,
  fetchStoredFields,
} from '../support/serverTeam.js';

const PERMISSION_DENIED = { code: 'permission-denied' };
let team;

beforeAll(async () => {
  team = await createServerTeam();
});

function fetchFields(collectionName, id) {
  return fetchStoredFields(`projects/${team.projectId}/${collectionName}/${id}`);
}

async function fetchEventKinds(targetId) {
  const { docs } = await driver.database
    .collection(`projects/${team.projectId}/events`)
    .where('targetId', '==', targetId)
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis())
    .map(({ kind }) => kind);
}

describe('bugs', () => {
  const createBug = () => createRecord(team.manager, team.projectId, 'bugs', { title: 'Crash' });
  const updateBug = (actor, fields) => updateRecord(team[actor], team.projectId, 'bugs', fields);

  test('a status change records its user and keeps the reporter', async () => {
    const id = await createBug();

    await updateBug('engineer', { id, status: 'fixed' });

    expect(await fetchFields('bugs', id)).toMatchObject({
      status: 'fixed',
      statusChangedBy: team.engineer.userId,
      reporterId: team.manager.userId,
    });
  });

  test.each(['stakeholder', 'outsider'])('%s cannot change a status', async (actor) => {
    const fields = { id: await createBug(), status: 'closed' };

    await expect(updateBug(actor, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('a status change by another user cannot carry a content edit', async () => {
    const fields = { id: await createBug(), status: 'fixed', severity: 'minor' };

    await expect(updateBug('engineer', fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('the summary counts bugs by status', async () => {
    const { projectId, manager } = await createServerProject();
    await createRecord(manager, projectId, 'bugs', { title: 'Crash' });
    const id = await createRecord(manager, projectId, 'bugs', { title: 'Typo' });

    await updateRecord(manager, projectId, 'bugs', { id, status: 'fixed' });

    const { bugCounts } = await fetchStoredFields(`projects/${projectId}/summaries/overview`);
    expect(bugCounts).toEqual({ open: 1, fixed: 1 });
  });

  test('only the report and each status change write an event', async () => {
    const id = await createBug();

    await updateBug('manager', { id, title: 'Crash on Pay' });
    for (const status of ['fixed', 'open', 'closed']) await updateBug('engineer', { id, status });

    expect(await fetchEventKinds(id)).toEqual([
      'bug.reported',
      'bug.fixed',
      'bug.reopened',
      'bug.closed',
    ]);
  });
});

test('a design item writes an event when it is added and when its image changes', async () => {
  const { projectId, manager } = team;
  const storeImage = (mockupName) =>
    storeMockup(driver.database, { projectId, uploaderId: manager.userId, mockupName });
  const fields = { title: 'Cart', imageId: await storeImage('cart') };
  const id = await createRecord(manager, projectId, 'designItems', fields);

  await updateRecord(manager, projectId, 'designItems', { id, title: 'Address' });
  await updateRecord(manager, projectId, 'designItems', {
    id,
    imageId: await storeImage('address'),
  });

  expect(await fetchEventKinds(id)).toEqual(['designItem.created', 'designItem.updated']);
});

describe('checklists', () => {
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
    const { revision } = await fetchFields('checklistItems', id);

    await updateItem('manager', { id, note: 'Pixel 8', baseRevision: revision });

    expect((await fetchFields('checklistItems', id)).checkedBy).toBe(team.engineer.userId);
  });

  test('unchecking clears who checked the item, and when', async () => {
    const [id] = (await createChecklist(1)).itemIds;
    await updateItem('engineer', { id, checked: true });

    await updateItem('manager', { id, checked: false });

    expect(await fetchFields('checklistItems', id)).toMatchObject({
      checkedBy: null,
      checkedAt: null,
    });
  });

  test('two users who check different items concurrently both win', async () => {
    const { checklistId, itemIds } = await createChecklist(3);

    await Promise.all([
      updateItem('manager', { id: itemIds[0], checked: true }),
      updateItem('engineer', { id: itemIds[1], checked: true }),
    ]);

    expect(await fetchFields('checklists', checklistId)).toMatchObject({
      itemCount: 3,
      checkedCount: 2,
    });
  });

  test('an item that two users check concurrently is counted once', async () => {
    const { checklistId, itemIds } = await createChecklist(1);
    const fields = { id: itemIds[0], checked: true };

    await Promise.all([updateItem('manager', fields), updateItem('engineer', fields)]);

    expect((await fetchFields('checklists', checklistId)).checkedCount).toBe(1);
  });

  test('checking the last two items concurrently writes one completion event', async () => {
    const { checklistId, itemIds } = await createChecklist(2);

    await Promise.all(itemIds.map((id) => updateItem('engineer', { id, checked: true })));

    expect(await fetchEventKinds(checklistId)).toEqual([
      'checklist.created',
      'checklist.completed',
    ]);
  });

  test('deleting a checked item lowers both counters', async () => {
    const { checklistId, itemIds } = await createChecklist(2);
    await updateItem('engineer', { id: itemIds[0], checked: true });

    await deleteRecord(team.engineer, team.projectId, 'checklistItems', itemIds[0]);

    expect(await fetchFields('checklists', checklistId)).toMatchObject({
      itemCount: 1,
      checkedCount: 0,
    });
  });

  test.each(['stakeholder', 'outsider'])('%s cannot check an item', async (actor) => {
    const [id] = (await createChecklist(1)).itemIds;

    await expect(updateItem(actor, { id, checked: true })).rejects.toMatchObject(PERMISSION_DENIED);
  });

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
