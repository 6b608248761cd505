import { calculateBurndown } from '../../domain/burndown.js';
import { sumNumbers } from '../../domain/collections.js';
import { countItems } from '../../domain/records/backlogItem.js';
import {
  createProjectWithActiveSprint,
  createProjectWithPlannedSprints,
} from '../support/sprintProjects.js';

function sumPoints(items) {
  return sumNumbers(items.map((item) => item.points));
}

async function expectCountersToEqualRecount(project, sprintId) {
  const sprint = await project.fetchRecord('sprints', sprintId);
  const items = (await project.fetchRecords('backlogItems')).filter(
    (item) => item.sprintId === sprintId,
  );

  expect(sprint.totalPoints).toBe(sumPoints(items));
  expect(sprint.donePoints).toBe(sumPoints(items.filter((item) => item.status === 'done')));
  expect(countItems(sprint)).toBe(items.length);
}

/** Runs `operation` at the same time as edits that finish `cards` and re-estimate `tax` to 20. */
function runWithItemEdits(project, operation) {
  return Promise.all([
    project.updateRecord('backlogItems', { id: 'cards', status: 'done' }),
    operation(),
    project.updateRecord('backlogItems', { id: 'tax', points: 20 }),
    project.createRecord('backlogItems', { title: 'Logs', points: 5, sprintId: 'next' }),
  ]);
}

test('of two sprints started at once, one becomes active', async () => {
  const project = await createProjectWithPlannedSprints();

  const results = await Promise.allSettled(
    ['sprint', 'next'].map((sprintId) => project.callFunction('startSprint', { sprintId })),
  );

  const sprints = await project.fetchRecords('sprints');
  expect(sprints.map(({ status }) => status).sort()).toEqual(['active', 'planned']);
  expect(results.find(({ reason }) => reason).reason.code).toBe('sprint-already-active');
});

test('a sprint closed twice at once carries its points over once', async () => {
  const project = await createProjectWithActiveSprint();
  const closeSprint = () =>
    project.callFunction('closeSprint', { sprintId: 'sprint', targetSprintId: 'next' });

  await Promise.allSettled([closeSprint(), closeSprint()]);

  expect((await project.fetchRecord('sprints', 'next')).totalPoints).toBe(20);
});

describe('a start during item edits', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithPlannedSprints();
    await runWithItemEdits(project, () =>
      project.callFunction('startSprint', { sprintId: 'sprint' }),
    );
  });

  test('keeps the counters equal to a recount', () =>
    expectCountersToEqualRecount(project, 'sprint'));

  test('leaves the unfinished points remaining', async () => {
    const sprint = await project.fetchRecord('sprints', 'sprint');

    expect(calculateBurndown(sprint, '2027-03-01').remainingPoints).toBe(20);
  });
});

describe('a close during item edits', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    await runWithItemEdits(project, () =>
      project.callFunction('closeSprint', { sprintId: 'sprint', targetSprintId: 'next' }),
    );
  });

  test.each(['sprint', 'next'])('keeps the counters of %s equal to a recount', (sprintId) =>
    expectCountersToEqualRecount(project, sprintId),
  );

  test('freezes a velocity that equals the points left in the sprint', async () => {
    const { completedPoints, totalPoints } = await project.fetchRecord('sprints', 'sprint');

    expect(completedPoints).toBe(totalPoints);
  });
});

test('a deletion during item edits leaves no item in the sprint', async () => {
  const project = await createProjectWithPlannedSprints();

  await runWithItemEdits(project, () => project.deleteRecord('sprints', 'sprint'));

  const items = await project.fetchRecords('backlogItems');
  expect(items.map(({ sprintId }) => sprintId).sort()).toEqual(['next', null, null]);
});
