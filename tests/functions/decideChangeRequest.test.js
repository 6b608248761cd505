import { withdrawChangeRequest } from '../../src/services/changeRequests.js';
import {
  createProjectWithChangeRequest,
  createTestChangeRequest,
  decideTestChangeRequest,
  editTestChangeRequest,
  fetchChangeRequest,
} from '../support/changeRequests.js';
import { getTestDate } from '../support/clients.js';
import { fetchRecords, fetchSummary } from '../support/queries.js';
import { createServerMember } from '../support/serverTeam.js';

let projectId;
let manager;
let engineer;

beforeAll(async () => {
  ({ projectId, manager, engineer } = await createProjectWithChangeRequest());
});

describe('a decision fails', () => {
  test('on the manager’s own request', async () => {
    const ownRequest = await createTestChangeRequest(manager, projectId);

    const decision = decideTestChangeRequest(manager, ownRequest);

    await expect(decision).rejects.toMatchObject({ code: 'own-change-request' });
  });

  test('on a revision that the proposer has since edited', async () => {
    const changeRequest = await createTestChangeRequest(engineer, projectId);
    await editTestChangeRequest(engineer, changeRequest, { costMinor: 900_000 });

    const decision = decideTestChangeRequest(manager, changeRequest);

    await expect(decision).rejects.toMatchObject({ code: 'stale-revision' });
  });

  test('on a withdrawn request', async () => {
    const changeRequest = await createTestChangeRequest(engineer, projectId);
    await withdrawChangeRequest(engineer.database, changeRequest);

    const decision = decideTestChangeRequest(manager, changeRequest);

    await expect(decision).rejects.toMatchObject({ code: 'change-request-closed' });
  });

  test.each([
    ['a status that is not a decision', 100, { status: 'withdrawn' }],
    ['a reason of 1,001 characters', 100, { reason: 'a'.repeat(1001) }],
    ['spend for a rejection', 100, { status: 'rejected', recordsSpend: true }],
    ['spend without a cost', null, { recordsSpend: true }],
    ['spend for a negative cost', -100, { recordsSpend: true }],
  ])('with %s', async (description, costMinor, input) => {
    const changeRequest = await createTestChangeRequest(engineer, projectId, { costMinor });

    const decision = decideTestChangeRequest(manager, changeRequest, input);

    await expect(decision).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('a rejection', () => {
  let changeRequest;
  beforeAll(async () => {
    changeRequest = await createTestChangeRequest(engineer, projectId);
    await decideTestChangeRequest(manager, changeRequest, {
      status: 'rejected',
      reason: 'Not now',
    });
  });

  test('records its manager, time and reason', async () => {
    expect(await fetchChangeRequest(engineer, changeRequest)).toMatchObject({
      status: 'rejected',
      decidedBy: manager.userId,
      decidedAt: expect.any(Number),
      decisionReason: 'Not now',
    });
  });

  test('addresses its event to the proposer', async () => {
    const events = await fetchRecords(manager, projectId, 'events');

    expect(events.filter(({ kind }) => kind === 'changeRequest.rejected')).toMatchObject([
      { targetId: changeRequest.id, recipientIds: [engineer.userId] },
    ]);
  });

  test('prevents another decision', async () => {
    const decision = decideTestChangeRequest(manager, changeRequest);

    await expect(decision).rejects.toMatchObject({ code: 'change-request-closed' });
  });
});

test('an approval records no spend by default', async () => {
  const changeRequest = await createTestChangeRequest(engineer, projectId, { costMinor: 100 });

  await decideTestChangeRequest(manager, changeRequest);

  expect(await fetchRecords(manager, projectId, 'spend')).toEqual([]);
});

describe('of two concurrent approvals with spend', () => {
  let project;
  let outcomes;
  beforeAll(async () => {
    project = await createProjectWithChangeRequest({ costMinor: 800_000 });
    const managers = [
      await createServerMember(project, 'manager'),
      await createServerMember(project, 'manager'),
    ];
    outcomes = await Promise.allSettled(
      managers.map((client) =>
        decideTestChangeRequest(client, project.changeRequest, { recordsSpend: true }),
      ),
    );
  });

  test('one fails as already decided', () => {
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'change-request-closed' } },
    ]);
  });

  test('one records the cost as one-time spend', async () => {
    expect(await fetchRecords(project.manager, project.projectId, 'spend')).toMatchObject([
      { amountMinor: 800_000, isOneTime: true, date: getTestDate(), note: 'Add a provider' },
    ]);
  });

  test('one adds the cost to the summary', async () => {
    expect(await fetchSummary(project.manager, project.projectId)).toMatchObject({
      recordCounts: { spend: 1 },
      spentMinor: 800_000,
      oneTimeSpentMinor: 800_000,
      spentByCategory: { 'Change requests': 800_000 },
    });
  });
});
