import { screen } from '@testing-library/react-native';
import { createRecord, updateRecord } from '../../dev/projectActions.js';
import { buildActiveSprintQuery } from '../../src/services/queries/sprints.js';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  setWindowSize,
  waitForTextRemoval,
  WINDOW_SIZES,
} from '../support/app.js';
import { createTestMember, createTestProject, getTestDate } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';
import { createActiveSprint, createPlannedSprint } from '../support/sprints.js';

/** Creates an active sprint with 8 of 20 points done, and an empty planned one with the id `next`. */
async function createProjectWithSprints(activeSprintFields) {
  const project = await createTestProject();
  const { projectId, manager } = project;
  await createActiveSprint(project, activeSprintFields);
  await updateRecord(manager, projectId, 'backlogItems', { id: 'cards', status: 'done' });
  await createRecord(manager, projectId, 'sprints', {
    id: 'next',
    name: 'Sprint 2',
    startDate: getTestDate(9),
    endDate: getTestDate(22),
  });
  return project;
}

test('a sprint that is created, planned and started commits the selected items', async () => {
  const { projectId, manager } = await createTestProject();
  for (const [title, points] of Object.entries({ Cards: 8, Tax: 12, Logs: 5 })) {
    await createRecord(manager, projectId, 'backlogItems', { title, points });
  }
  renderApp(manager, { path: 'sprint' });

  await pressButton('Create a sprint');
  await pressButton('Save');
  await pressControl('checkbox', /^Cards/);
  await pressControl('checkbox', /^Tax/);
  await pressButton('Done');
  await pressButton('Start sprint');
  await pressDialogButton('Start sprint');

  expect(await waitForDocuments(manager, buildActiveSprintQuery(projectId))).toMatchObject([
    { name: 'Sprint 1', committedPoints: 20 },
  ]);
});

test('closing a sprint shows its unfinished item in the next one', async () => {
  const { manager } = await createProjectWithSprints();
  renderApp(manager, { path: 'sprint' });

  await pressButton('More actions');
  await pressButton('Close sprint');
  await pressControl('radio', 'Sprint 2');
  await pressButton('Close sprint');

  await screen.findByRole('heading', { name: 'Sprint 2' });
  expect(await screen.findByRole('button', { name: /^Sales tax/ })).toBeOnTheScreen();
});

test('deleting a planned sprint returns to the current one', async () => {
  const { manager } = await createProjectWithSprints();
  renderApp(manager, { path: 'sprint/next' });

  await pressButton('More actions');
  await pressButton('Edit sprint');
  await pressButton('Delete sprint');
  await pressDialogButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Sprint 1' })).toBeOnTheScreen();
});

test('Start waits for a planning edit that is still queued', async () => {
  const { projectId, manager } = await createTestProject();
  await createPlannedSprint({ projectId, manager });
  let releaseMutations;
  const releasePromise = new Promise((resolve) => {
    releaseMutations = resolve;
  });
  async function callFunction(name, ...args) {
    if (name === 'applyMutation') await releasePromise;
    return manager.callFunction(name, ...args);
  }
  renderApp(manager, { path: 'sprints/plan/sprint', callFunction });
  await pressControl('checkbox', /^Sales tax/);
  await pressButton('Done');

  await pressButton('Start sprint');
  await pressDialogButton('Start sprint');
  releaseMutations();

  expect(await waitForDocuments(manager, buildActiveSprintQuery(projectId))).toMatchObject([
    { committedPoints: 8 },
  ]);
});

test('planning compares the selection with the recent velocity', async () => {
  const { projectId, manager } = await createProjectWithSprints();
  await manager.callFunction('closeSprint', { projectId, sprintId: 'sprint' });
  renderApp(manager, { path: 'sprints/plan/next' });

  await pressControl('checkbox', /^Sales tax/);

  expect(await screen.findByText('4 over velocity')).toBeOnTheScreen();
});

test('an estimate made in planning changes the planned total', async () => {
  const project = await createTestProject();
  await createPlannedSprint(project);
  renderApp(project.manager, { path: 'sprints/plan/sprint' });

  await pressButton('Estimate Sales tax');
  await pressControl('radio', '3 points');

  expect(await screen.findByText('11 points')).toBeOnTheScreen();
});

test('the list of sprints opens a closed sprint’s chart', async () => {
  const { projectId, manager } = await createProjectWithSprints();
  await manager.callFunction('closeSprint', { projectId, sprintId: 'sprint' });
  renderApp(manager, { path: 'sprints' });

  await pressButton('Sprint 1');

  expect(
    await screen.findByRole('adjustable', { name: /^Burndown: 12 of 20 points/ }),
  ).toBeOnTheScreen();
});

test('the Velocity tab shows the closed sprints', async () => {
  const { projectId, manager } = await createProjectWithSprints();
  await manager.callFunction('closeSprint', { projectId, sprintId: 'sprint' });
  renderApp(manager, { path: 'sprint' });

  await pressControl('tab', 'Velocity');

  expect(await screen.findByRole('adjustable', { name: /^Velocity: 8 points/ })).toBeOnTheScreen();
});

test('rotating a tablet keeps the status filter', async () => {
  const { manager } = await createProjectWithSprints();
  renderApp(manager, { path: 'sprint', windowSize: WINDOW_SIZES.tabletLandscape });
  await pressControl('radio', 'Done 1');

  setWindowSize(WINDOW_SIZES.tabletPortrait);

  expect(await screen.findByRole('radio', { name: 'Done 1', checked: true })).toBeOnTheScreen();
});

test('the status filter hides the sprint’s other items', async () => {
  const { manager } = await createProjectWithSprints();
  renderApp(manager, { path: 'sprint' });
  await screen.findByText('Sales tax');

  await pressControl('radio', 'Done 1');

  await waitForTextRemoval('Sales tax');
  expect(await screen.findByText('Saved cards')).toBeOnTheScreen();
});

test('a sprint past its end date says so', async () => {
  const { manager } = await createProjectWithSprints({ endDate: getTestDate(-1) });

  renderApp(manager, { path: 'sprint' });

  expect(await screen.findByText(/^This sprint is 1 day past its end/)).toBeOnTheScreen();
});

test('a viewer in Tokyo sees the burndown on the project’s day', async () => {
  const project = await createTestProject({ timezone: 'America/Los_Angeles' });
  await createActiveSprint(project, { startDate: '2026-05-11', endDate: '2026-05-24' });
  const clock = { getCurrentTime: () => new Date('2026-05-16T01:00Z') };

  renderApp(project.manager, { path: 'sprint', timezone: 'Asia/Tokyo', clock });

  expect(await screen.findByRole('adjustable', { name: /^Burndown/ })).toHaveAccessibilityValue({
    text: /^Fri, May 15/,
  });
});

test('an engineer’s menu has no sprint controls', async () => {
  renderApp(await createTestMember(await createProjectWithSprints(), 'engineer'), {
    path: 'sprint',
  });

  await pressButton('More actions');

  await screen.findByRole('button', { name: 'All sprints' });
  expect(
    screen.queryByRole('button', { name: /^(Close|Edit|New) sprint$|^Plan items$/ }),
  ).not.toBeOnTheScreen();
});
