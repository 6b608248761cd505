import { createPlanningProject } from '../support/planningProject.js';
import {
  createProjectWithActiveSprint,
  createProjectWithPlannedSprints,
} from '../support/sprintProjects.js';

describe('startSprint', () => {
  test('commits the points of the sprint’s items', async () => {
    const project = await createProjectWithActiveSprint();

    expect(await project.fetchRecord('sprints', 'sprint')).toMatchObject({
      status: 'active',
      committedPoints: 20,
    });
  });

  test('an item that is already done is not part of the sprint’s work', async () => {
    const project = await createProjectWithPlannedSprints();
    await project.updateRecord('backlogItems', { id: 'cards', status: 'done' });

    await project.callFunction('startSprint', { sprintId: 'sprint' });
    await project.updateRecord('backlogItems', { id: 'cards', points: 13 });
    await project.callFunction('closeSprint', { sprintId: 'sprint' });

    expect(await project.fetchRecord('sprints', 'sprint')).toMatchObject({
      committedPoints: 12,
      completedPoints: 0,
    });
  });

  test('an item that was done before the start cannot join afterwards', async () => {
    const project = await createProjectWithPlannedSprints();
    await project.updateRecord('backlogItems', { id: 'cards', status: 'done' });
    project.setTime('2027-03-01T13:00Z');
    await project.callFunction('startSprint', { sprintId: 'sprint' });

    await expect(
      project.updateRecord('backlogItems', { id: 'cards', sprintId: 'sprint' }),
    ).rejects.toThrow('This item was done before that sprint started.');
  });

  test('an item that was done after the start can join', async () => {
    const project = await createProjectWithActiveSprint();
    project.setTime('2027-03-01T13:00Z');
    await project.createRecord('backlogItems', {
      id: 'logs',
      title: 'Logs',
      points: 5,
      status: 'done',
    });

    await project.updateRecord('backlogItems', { id: 'logs', sprintId: 'sprint' });

    expect((await project.fetchRecord('sprints', 'sprint')).donePoints).toBe(5);
  });

  test('an early start moves the start date to today', async () => {
    const project = await createProjectWithPlannedSprints();

    await project.callFunction('startSprint', { sprintId: 'next' });

    expect((await project.fetchRecord('sprints', 'next')).startDate).toBe('2027-03-01');
  });

  test('a repeated start keeps the first commitment', async () => {
    const project = await createProjectWithActiveSprint();
    await project.updateRecord('backlogItems', { id: 'cards', points: 13 });

    await project.callFunction('startSprint', { sprintId: 'sprint' });

    expect((await project.fetchRecord('sprints', 'sprint')).committedPoints).toBe(20);
  });

  test('rejects a second active sprint', async () => {
    const project = await createProjectWithActiveSprint();

    await expect(project.callFunction('startSprint', { sprintId: 'next' })).rejects.toMatchObject({
      code: 'sprint-already-active',
    });
  });
});

describe('closeSprint', () => {
  test.each([
    ['the next sprint', 'next'],
    ['the backlog', null],
  ])('moves only unfinished items to %s', async (_, targetSprintId) => {
    const project = await createProjectWithActiveSprint();
    await project.updateRecord('backlogItems', { id: 'cards', status: 'done' });

    await project.callFunction('closeSprint', { sprintId: 'sprint', targetSprintId });

    expect(await project.fetchRecords('backlogItems')).toMatchObject([
      { id: 'cards', sprintId: 'sprint' },
      { id: 'tax', sprintId: targetSprintId },
    ]);
  });

  test('the next sprint commits the points that were carried over', async () => {
    const project = await createProjectWithActiveSprint();
    await project.callFunction('closeSprint', { sprintId: 'sprint', targetSprintId: 'next' });

    expect(await project.callFunction('startSprint', { sprintId: 'next' })).toEqual({
      committedPoints: 20,
    });
  });
});

test('deleting a planned sprint returns its items to the backlog', async () => {
  const project = await createProjectWithPlannedSprints();

  await project.deleteRecord('sprints', 'sprint');

  expect(await project.fetchRecords('backlogItems')).toMatchObject([
    { sprintId: null },
    { sprintId: null },
  ]);
});

describe('with an active sprint', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    const otherProject = await createPlanningProject();
    await otherProject.createRecord('sprints', {
      id: 'foreign',
      name: 'Sprint 1',
      startDate: '2027-03-05',
      endDate: '2027-03-08',
    });
  });

  test.each(['sprint', 'foreign'])(
    'rejects a carry-over to the sprint with id %s',
    async (targetSprintId) => {
      await expect(
        project.callFunction('closeSprint', { sprintId: 'sprint', targetSprintId }),
      ).rejects.toThrow('Choose a planned sprint or the backlog.');
    },
  );

  test('a planned sprint cannot be closed', async () => {
    await expect(project.callFunction('closeSprint', { sprintId: 'next' })).rejects.toMatchObject({
      code: 'sprint-not-started',
    });
  });

  test('it cannot be deleted', async () => {
    await expect(project.deleteRecord('sprints', 'sprint')).rejects.toMatchObject({
      code: 'sprint-started',
    });
  });

  test.each([
    [{ startDate: '2027-03-02' }, 'The start date can’t change'],
    [{ endDate: '2027-02-28' }, 'The end can’t be before the start.'],
    [{ endDate: '2027-08-28' }, 'A sprint can last at most 180 days.'],
    [{ committedPoints: 1 }, 'committedPoints'],
  ])('rejects the edit %j', async (fields, expectedMessage) => {
    await expect(project.updateRecord('sprints', { id: 'sprint', ...fields })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('with a closed sprint', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    await project.callFunction('closeSprint', { sprintId: 'sprint' });
  });

  test.each(['startSprint', 'closeSprint'])('%s is rejected', async (functionName) => {
    await expect(project.callFunction(functionName, { sprintId: 'sprint' })).rejects.toMatchObject({
      code: 'sprint-closed',
    });
  });

  test('its end date cannot change', async () => {
    await expect(
      project.updateRecord('sprints', { id: 'sprint', endDate: '2027-03-09' }),
    ).rejects.toThrow('The end date can’t change');
  });

  test('no item can be added to it', async () => {
    await expect(
      project.updateRecord('backlogItems', { id: 'tax', sprintId: 'sprint' }),
    ).rejects.toThrow('That sprint is already closed.');
  });
});
