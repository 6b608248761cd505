import { calculateBurndown } from '../../domain/burndown.js';
import { createPlanningProject } from '../support/planningProject.js';
import { createProjectWithActiveSprint } from '../support/sprintProjects.js';
import { createActiveSprint } from '../support/sprints.js';

function setStatusOnDay(project, dayNumber, id, status) {
  project.setTime(`2027-03-0${dayNumber}T12:00Z`);
  return project.updateRecord('backlogItems', { id, status });
}

async function fetchRemainingPoints(project) {
  const { days } = calculateBurndown(await project.fetchRecord('sprints', 'sprint'), '2027-03-04');
  return days.map((day) => day.remainingPoints);
}

describe('scope added mid-sprint', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    await setStatusOnDay(project, 2, 'cards', 'done');
    project.setTime('2027-03-03T12:00Z');
    await project.createRecord('backlogItems', {
      id: 'logs',
      title: 'Logs',
      points: 5,
      sprintId: 'sprint',
    });
    await setStatusOnDay(project, 4, 'tax', 'done');
    await setStatusOnDay(project, 4, 'logs', 'done');
  });

  test('counts from its own day', async () => {
    expect(await fetchRemainingPoints(project)).toEqual([20, 12, 17, 0]);
  });

  test('leaves the commitment unchanged', async () => {
    expect((await project.fetchRecord('sprints', 'sprint')).committedPoints).toBe(20);
  });
});

describe('an item that is reopened and finished again', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    await setStatusOnDay(project, 2, 'cards', 'done');
    await setStatusOnDay(project, 3, 'cards', 'doing');
    await setStatusOnDay(project, 4, 'cards', 'done');
    await project.callFunction('closeSprint', { sprintId: 'sprint' });
  });

  test('rewrites no earlier day', async () => {
    expect(await fetchRemainingPoints(project)).toEqual([20, 12, 20, 12]);
  });

  test('counts once in the velocity', async () => {
    expect((await project.fetchRecord('sprints', 'sprint')).completedPoints).toBe(8);
  });
});

describe('re-estimating and deleting an item of a closed sprint', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    await setStatusOnDay(project, 4, 'cards', 'done');
    await project.callFunction('closeSprint', { sprintId: 'sprint' });
    await project.updateRecord('backlogItems', { id: 'cards', points: 13 });
    await project.deleteRecord('backlogItems', 'cards');
  });

  test('leaves the velocity unchanged', async () => {
    expect((await project.fetchRecord('sprints', 'sprint')).completedPoints).toBe(8);
  });

  test('leaves the chart unchanged', async () => {
    expect(await fetchRemainingPoints(project)).toEqual([20, 20, 20, 12]);
  });
});

test('an item is counted on the project’s day, not the UTC day', async () => {
  const project = await createPlanningProject({ timezone: 'America/Los_Angeles' });
  project.setTime('2026-05-16T01:00Z');
  await createActiveSprint(project, { startDate: '2026-05-11', endDate: '2026-05-24' });

  await project.updateRecord('backlogItems', { id: 'cards', status: 'done' });

  expect((await project.fetchRecord('sprints', 'sprint')).doneDeltas).toEqual({ '2026-05-15': 8 });
});
