import { WriteBatch } from 'firebase-admin/firestore';
import {
  createProjectWithActiveSprint,
  createProjectWithPlannedSprints,
} from '../support/sprintProjects.js';

afterEach(() => jest.restoreAllMocks());

/** Runs `concurrentOperation` between the reads and the commit of `operation`. Returns the commit count. */
async function interleaveOperations(operation, concurrentOperation) {
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementationOnce(async function delayCommit() {
    await concurrentOperation();
    return this.commit();
  });
  await operation();
  return commitSpy.mock.calls.length - 1;
}

function defineOperations(project) {
  return {
    finishCards: () => project.updateRecord('backlogItems', { id: 'cards', status: 'done' }),
    estimateTax: () => project.updateRecord('backlogItems', { id: 'tax', points: 20 }),
    startSprint: () => project.callFunction('startSprint', { sprintId: 'sprint' }),
    closeSprint: () => project.callFunction('closeSprint', { sprintId: 'sprint' }),
    fetchSprint: () => project.fetchRecord('sprints', 'sprint'),
  };
}

test('two edits of a planned sprint commit without a retry', async () => {
  const { finishCards, estimateTax } = defineOperations(await createProjectWithPlannedSprints());

  expect(await interleaveOperations(finishCards, estimateTax)).toBe(2);
});

test('two edits of the active sprint commit without a retry', async () => {
  const { finishCards, estimateTax } = defineOperations(await createProjectWithActiveSprint());

  expect(await interleaveOperations(finishCards, estimateTax)).toBe(2);
});

test('two interleaved edits both count in the active sprint', async () => {
  const { finishCards, estimateTax, fetchSprint } = defineOperations(
    await createProjectWithActiveSprint(),
  );

  await interleaveOperations(finishCards, estimateTax);

  expect(await fetchSprint()).toMatchObject({ totalPoints: 28, donePoints: 8 });
});

test('an edit that commits after the start counts as a scope change', async () => {
  const { estimateTax, startSprint, fetchSprint } = defineOperations(
    await createProjectWithPlannedSprints(),
  );

  await interleaveOperations(estimateTax, startSprint);

  expect(await fetchSprint()).toMatchObject({
    committedPoints: 20,
    scopeDeltas: { '2027-03-01': 8 },
  });
});

test('an import that commits after the start counts as a scope change', async () => {
  const project = await createProjectWithPlannedSprints();
  const { startSprint, fetchSprint } = defineOperations(project);
  const importEstimate = () =>
    project.callFunction('importRecords', {
      collectionName: 'backlogItems',
      rows: [{ recordId: 'tax', sourceKey: 'tax', fields: { title: 'Sales tax', points: 20 } }],
    });

  await interleaveOperations(importEstimate, startSprint);

  expect((await fetchSprint()).scopeDeltas).toEqual({ '2027-03-01': 8 });
});

test('a close that commits after an edit counts that edit', async () => {
  const { finishCards, closeSprint, fetchSprint } = defineOperations(
    await createProjectWithActiveSprint(),
  );

  await interleaveOperations(closeSprint, finishCards);

  expect((await fetchSprint()).completedPoints).toBe(8);
});

test('an item cannot join a sprint that closes before the commit', async () => {
  const project = await createProjectWithActiveSprint();
  const addItem = () => project.createRecord('backlogItems', { title: 'Logs', sprintId: 'sprint' });

  await expect(
    interleaveOperations(addItem, defineOperations(project).closeSprint),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('an outdated parentId does not change which sprint counts an edit', async () => {
  const project = await createProjectWithActiveSprint();

  await project.callFunction('applyMutation', {
    id: 'mutation',
    collectionName: 'backlogItems',
    recordId: 'tax',
    operation: 'update',
    fields: { points: 20 },
    parentId: 'next',
  });

  const sprints = await project.fetchRecords('sprints');
  expect(sprints).toMatchObject([
    { id: 'next', totalPoints: 0 },
    { id: 'sprint', totalPoints: 28 },
  ]);
});
