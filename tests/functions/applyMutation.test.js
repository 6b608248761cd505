import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import { createServerDriver } from '../../dev/server/serverDriver.js';
import { RECORD_TYPES } from '../../domain/records/index.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { fetchRecord, fetchRecords, fetchSummary } from '../support/queries.js';

const driver = createServerDriver();

test('a resent mutation is counted once', async () => {
  const { projectId, manager } = await createTestProject();
  const mutation = {
    id: randomUUID(),
    projectId,
    collectionName: 'backlogItems',
    recordId: 'item',
    operation: 'create',
    fields: { title: 'Cards', points: 5 },
  };

  await manager.callFunction('applyMutation', mutation);
  await manager.callFunction('applyMutation', mutation);

  expect((await fetchSummary(manager, projectId)).totalPoints).toBe(5);
});

test('a mutation writes its event with a user token, not a name', async () => {
  const { projectId, manager } = await createTestProject();

  await createRecord(manager, projectId, 'risks', { title: 'Outage', severity: 'high' });

  expect(await fetchRecords(manager, projectId, 'events')).toMatchObject([
    { summary: `<@${manager.userId}> added a high risk`, detail: 'Outage' },
  ]);
});

test('concurrent edits of different fields both win', async () => {
  const { projectId, manager } = await createTestProject();
  const client = driver.createClient(manager.userId);
  const id = await createRecord(client, projectId, 'backlogItems', { title: 'Cards' });

  await Promise.all([
    updateRecord(client, projectId, 'backlogItems', { id, points: 8 }),
    updateRecord(client, projectId, 'backlogItems', { id, status: 'done' }),
  ]);

  expect(await fetchRecord(manager, projectId, 'backlogItems', id)).toMatchObject({
    points: 8,
    status: 'done',
  });
});

test('concurrently created items get consecutive numbers', async () => {
  const { projectId, manager } = await createTestProject();
  const client = driver.createClient(manager.userId);

  await Promise.all(
    [...'abcdef'].map((title) => createRecord(client, projectId, 'backlogItems', { title })),
  );

  const items = await fetchRecords(manager, projectId, 'backlogItems');
  expect(items.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('rejects the item past the limit of 20,000', async () => {
  const { projectId, manager } = await createTestProject();
  await driver.database
    .doc(`projects/${projectId}/summaries/overview`)
    .update({ 'recordCounts.backlogItems': 20_000 });

  await expect(
    createRecord(manager, projectId, 'backlogItems', { title: 'One more' }),
  ).rejects.toMatchObject({ code: 'limit-exceeded' });
});

describe('rejections', () => {
  let projectId;
  let clients;

  beforeAll(async () => {
    const project = await createTestProject();
    projectId = project.projectId;
    clients = {
      manager: project.manager,
      engineer: await createTestMember(project, 'engineer'),
      stakeholder: await createTestMember(project, 'stakeholder'),
      otherProjectManager: (await createTestProject()).manager,
    };
  });

  const collectionNames = RECORD_TYPES.map(({ collectionName }) => collectionName);

  test.each([
    ...['milestones', 'reportNotes', 'spend', 'sprints'].map((name) => ['engineer', name]),
    ...collectionNames.map((name) => ['stakeholder', name]),
    ...collectionNames.map((name) => ['otherProjectManager', name]),
  ])('%s cannot write %s', async (actor, collectionName) => {
    await expect(createRecord(clients[actor], projectId, collectionName, {})).rejects.toMatchObject(
      { code: 'permission-denied' },
    );
  });

  test('an invalid field gets the form’s message', async () => {
    await expect(
      createRecord(clients.manager, projectId, 'backlogItems', { title: 'Cards', points: 101 }),
    ).rejects.toMatchObject({
      details: { fieldErrors: { points: 'Enter a whole number from 0 to 100.' } },
    });
  });

  test('a server-kept field cannot be set', async () => {
    await expect(
      createRecord(clients.manager, projectId, 'backlogItems', { title: 'Cards', number: 1 }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('memberships are not a record type', async () => {
    await expect(
      updateRecord(clients.engineer, projectId, 'memberships', {
        id: clients.engineer.userId,
        role: 'manager',
      }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('a record id cannot address another path', async () => {
    await expect(deleteRecord(clients.manager, projectId, 'risks', 'a/b/c')).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('an edit of long text from a stale revision is rejected', async () => {
    const id = await createRecord(clients.manager, projectId, 'backlogItems', { title: 'Cards' });
    const { revision: baseRevision } = await fetchRecord(
      clients.manager,
      projectId,
      'backlogItems',
      id,
    );
    await updateRecord(clients.engineer, projectId, 'backlogItems', {
      id,
      baseRevision,
      description: 'First',
    });

    await expect(
      updateRecord(clients.manager, projectId, 'backlogItems', {
        id,
        baseRevision,
        description: 'Second',
      }),
    ).rejects.toMatchObject({ code: 'stale-revision' });
  });
});
