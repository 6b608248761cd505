import { createServerDriver } from '../../dev/server/serverDriver.js';
import { changeRequestSchema } from '../../domain/changeRequests.js';
import { getChangeRequestThreadId } from '../../domain/conversations.js';
import { handleChangeRequestWrite } from '../../functions/src/changeRequests/handleChangeRequestWrite.js';
import { proposeChangeRequest, withdrawChangeRequest } from '../../src/services/changeRequests.js';
import {
  createTestChangeRequest,
  decideTestChangeRequest,
  editTestChangeRequest,
  fetchChangeRequest,
} from '../support/changeRequests.js';
import {
  createTestClient,
  createTestMember,
  createTestProject,
  getTestDate,
} from '../support/clients.js';
import { fetchRecords, fetchSummary } from '../support/queries.js';

const driver = createServerDriver();

async function createProjectWithRequest(fields) {
  const project = await createTestProject();
  const engineer = await createTestMember(project, 'engineer');
  const changeRequest = await createTestChangeRequest(engineer, project.projectId, fields);
  return { ...project, engineer, changeRequest };
}

async function fetchEvents({ manager, projectId }, kind) {
  return (await fetchRecords(manager, projectId, 'events')).filter((event) => event.kind === kind);
}

describe('a decision that is not allowed', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithRequest();
  });

  test.each([
    ['an engineer', () => createTestMember(project, 'engineer'), 'permission-denied'],
    ['a stakeholder', () => createTestMember(project, 'stakeholder'), 'permission-denied'],
    [
      'another project’s manager',
      async () => (await createTestProject()).manager,
      'permission-denied',
    ],
    ['a signed-out client', createTestClient, 'unauthenticated'],
  ])('by %s is rejected', async (description, createClient, code) => {
    const decision = decideTestChangeRequest(await createClient(), project.changeRequest);

    await expect(decision).rejects.toMatchObject({ code });
  });

  test('on another project’s request finds nothing', async () => {
    const { manager, projectId } = await createTestProject();

    const decision = decideTestChangeRequest(manager, { ...project.changeRequest, projectId });

    await expect(decision).rejects.toMatchObject({ code: 'not-found' });
  });

  test('on the manager’s own request is rejected', async () => {
    const ownRequest = await createTestChangeRequest(project.manager, project.projectId);

    const decision = decideTestChangeRequest(project.manager, ownRequest);

    await expect(decision).rejects.toMatchObject({ code: 'own-change-request' });
  });

  test('on a revision that the proposer has since edited is rejected', async () => {
    const changeRequest = await createTestChangeRequest(project.engineer, project.projectId);
    await editTestChangeRequest(project.engineer, changeRequest, { costMinor: 900_000 });

    const decision = decideTestChangeRequest(project.manager, changeRequest);

    await expect(decision).rejects.toMatchObject({ code: 'stale-revision' });
  });

  test('on a withdrawn request is rejected', async () => {
    const changeRequest = await createTestChangeRequest(project.engineer, project.projectId);
    await withdrawChangeRequest(project.engineer.database, changeRequest);

    const decision = decideTestChangeRequest(project.manager, changeRequest);

    await expect(decision).rejects.toMatchObject({ code: 'change-request-closed' });
  });

  test.each([
    ['a status that is no decision', 100, { status: 'withdrawn' }],
    ['a reason of 1,001 characters', 100, { reason: 'a'.repeat(1001) }],
    ['spend for a rejection', 100, { status: 'rejected', recordsSpend: true }],
    ['spend without a cost', null, { recordsSpend: true }],
    ['spend for a saving', -100, { recordsSpend: true }],
  ])('with %s is invalid', async (description, costMinor, input) => {
    const changeRequest = await createTestChangeRequest(project.engineer, project.projectId, {
      costMinor,
    });

    const decision = decideTestChangeRequest(project.manager, changeRequest, input);

    await expect(decision).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('a rejection', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithRequest();
    await decideTestChangeRequest(project.manager, project.changeRequest, {
      status: 'rejected',
      reason: 'Not now',
    });
  });

  test('records who, when and why', async () => {
    expect(await fetchChangeRequest(project.engineer, project.changeRequest)).toMatchObject({
      status: 'rejected',
      decidedBy: project.manager.userId,
      decidedAt: expect.any(Number),
      decisionReason: 'Not now',
    });
  });

  test('addresses its event to the proposer', async () => {
    expect(await fetchEvents(project, 'changeRequest.rejected')).toMatchObject([
      { targetId: project.changeRequest.id, recipientIds: [project.engineer.userId] },
    ]);
  });

  test.each([
    [
      'another decision',
      ({ manager, changeRequest }) => decideTestChangeRequest(manager, changeRequest),
    ],
    [
      'an edit',
      ({ engineer, changeRequest }) =>
        editTestChangeRequest(engineer, changeRequest, { title: 'Edited' }),
    ],
    [
      'a withdrawal',
      ({ engineer, changeRequest }) => withdrawChangeRequest(engineer.database, changeRequest),
    ],
  ])('prevents %s', async (description, runOperation) => {
    await expect(runOperation(project)).rejects.toMatchObject({ code: 'change-request-closed' });
  });
});

test('an approval records no spend unless asked to', async () => {
  const { manager, projectId, changeRequest } = await createProjectWithRequest({ costMinor: 100 });

  await decideTestChangeRequest(manager, changeRequest);

  expect(await fetchRecords(manager, projectId, 'spend')).toEqual([]);
});

describe('two managers approving with spend at once', () => {
  let project;
  let outcomes;
  beforeAll(async () => {
    project = await createProjectWithRequest({ costMinor: 800_000 });
    const managers = [project.manager, await createTestMember(project, 'manager')];
    outcomes = await Promise.allSettled(
      managers.map(({ userId }) =>
        decideTestChangeRequest(driver.createClient(userId), project.changeRequest, {
          recordsSpend: true,
        }),
      ),
    );
  });

  test('tells one of them that it is already decided', () => {
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'change-request-closed' } },
    ]);
  });

  test('records the cost as one entry of one-time spend', async () => {
    expect(await fetchRecords(project.manager, project.projectId, 'spend')).toMatchObject([
      { amountMinor: 800_000, isOneTime: true, date: getTestDate(), note: 'Add a provider' },
    ]);
  });

  test('adds the cost to the summary once', async () => {
    expect(await fetchSummary(project.manager, project.projectId)).toMatchObject({
      recordCounts: { spend: 1 },
      spentMinor: 800_000,
      oneTimeSpentMinor: 800_000,
      spentByCategory: { 'Change requests': 800_000 },
    });
  });
});

test('a proposal that is sent again stays at its first revision', async () => {
  const { engineer, changeRequest } = await createProjectWithRequest();

  await proposeChangeRequest(
    engineer.database,
    changeRequest,
    changeRequestSchema.cast({ title: 'Add a provider' }),
  );

  expect(await fetchChangeRequest(engineer, changeRequest)).toMatchObject({ revision: 1 });
});

describe('the trigger', () => {
  function fetchSnapshot({ projectId, id }) {
    return driver.database.doc(`projects/${projectId}/changeRequests/${id}`).get();
  }

  function deliverWrite(projectId, { before = { exists: false }, after }) {
    return handleChangeRequestWrite(driver.dependencies, {
      params: { projectId, changeRequestId: after.id },
      data: { before, after },
    });
  }

  describe('for a proposal, delivered twice at once', () => {
    let project;
    beforeAll(async () => {
      project = await createProjectWithRequest();
      const write = { after: await fetchSnapshot(project.changeRequest) };
      await Promise.all([
        deliverWrite(project.projectId, write),
        deliverWrite(project.projectId, write),
      ]);
    });

    test('writes one event for the managers', async () => {
      expect(await fetchEvents(project, 'changeRequest.opened')).toMatchObject([
        { detail: 'Add a provider', actorId: project.engineer.userId, recipientRoles: ['manager'] },
      ]);
    });

    test('counts it once', async () => {
      const summary = await fetchSummary(project.manager, project.projectId);

      expect(summary.openChangeRequestCounts).toEqual({ [project.engineer.userId]: 1 });
    });

    test('creates its thread', async () => {
      const threadId = getChangeRequestThreadId(project.projectId, project.changeRequest.id);

      const thread = await driver.database.doc(`conversations/${threadId}`).get();

      expect(thread.data()).toMatchObject({ kind: 'thread', title: 'Add a provider' });
    });
  });

  describe('for a withdrawal, delivered before its proposal', () => {
    let project;
    beforeAll(async () => {
      project = await createProjectWithRequest();
      const proposed = await fetchSnapshot(project.changeRequest);
      await withdrawChangeRequest(project.engineer.database, project.changeRequest);
      const withdrawn = await fetchSnapshot(project.changeRequest);
      await deliverWrite(project.projectId, { before: proposed, after: withdrawn });
      await deliverWrite(project.projectId, { after: proposed });
    });

    test('leaves no open request in the count', async () => {
      const summary = await fetchSummary(project.manager, project.projectId);

      expect(summary.openChangeRequestCounts).toEqual({});
    });

    test('writes an event that pushes to nobody', async () => {
      expect(await fetchEvents(project, 'changeRequest.withdrawn')).toMatchObject([
        { recipientIds: [], recipientRoles: [] },
      ]);
    });
  });

  test('writes nothing for a project that no longer exists', async () => {
    const { projectId, changeRequest } = await createProjectWithRequest();
    const deletedProjectId = `${projectId}-deleted`;

    await deliverWrite(deletedProjectId, { after: await fetchSnapshot(changeRequest) });

    expect(await driver.database.doc(`projects/${deletedProjectId}`).listCollections()).toEqual([]);
  });
});
