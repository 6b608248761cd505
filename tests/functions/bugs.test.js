import { createRecord, updateRecord } from '../../dev/projectActions.js';
import { createServerProject, createServerTeam } from '../support/serverTeam.js';
import { fetchEventKinds, fetchStoredRecord } from '../support/storedRecords.js';

const PERMISSION_DENIED = { code: 'permission-denied' };
let team;

beforeAll(async () => {
  team = await createServerTeam();
});

function createBug() {
  return createRecord(team.manager, team.projectId, 'bugs', { title: 'Crash' });
}

function updateBug(actor, fields) {
  return updateRecord(team[actor], team.projectId, 'bugs', fields);
}

test('a status change records its user and keeps the reporter', async () => {
  const id = await createBug();

  await updateBug('engineer', { id, status: 'fixed' });

  expect(await fetchStoredRecord(team.projectId, 'bugs', id)).toMatchObject({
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

  const { bugCounts } = await fetchStoredRecord(projectId, 'summaries', 'overview');
  expect(bugCounts).toEqual({ open: 1, fixed: 1 });
});

test('only the report and each status change write an event', async () => {
  const id = await createBug();

  await updateBug('manager', { id, title: 'Crash on Pay' });
  for (const status of ['fixed', 'open', 'closed']) await updateBug('engineer', { id, status });

  expect(await fetchEventKinds(team.projectId, id)).toEqual([
    'bug.reported',
    'bug.fixed',
    'bug.reopened',
    'bug.closed',
  ]);
});
