import { createPlanningProject } from '../support/planningProject.js';
import { createProjectWithActiveSprint } from '../support/sprintProjects.js';

const SPEND = {
  id: 'spend',
  date: '2027-03-01',
  amountMinor: 640_000,
  category: 'Hosting',
  note: 'Staging',
};
const MILESTONE = { id: 'beta', title: 'Public beta', dueDate: '2027-04-06' };

async function fetchEventTexts(project, kind) {
  const events = await project.fetchRecords('events');
  return events
    .filter((event) => event.kind === kind)
    .map(
      ({ summary, detail }) => `${summary.replace(project.manager.userId, 'manager')}: ${detail}`,
    );
}

describe('sprint events', () => {
  let project;
  beforeAll(async () => {
    project = await createProjectWithActiveSprint();
    await project.updateRecord('backlogItems', { id: 'cards', status: 'done' });
    await project.callFunction('closeSprint', { sprintId: 'sprint' });
  });

  test.each([
    ['sprint.started', '<@manager> started Sprint 1: 20 points committed'],
    ['backlogItem.done', '<@manager> finished CHK-1: Saved cards'],
    ['sprint.closed', '<@manager> closed Sprint 1: 8 of 20 points done'],
  ])('writes one %s event', async (kind, expectedText) => {
    expect(await fetchEventTexts(project, kind)).toEqual([expectedText]);
  });
});

describe('spend events', () => {
  let project;
  beforeAll(async () => {
    project = await createPlanningProject();
    await project.createRecord('spend', SPEND);
    await project.updateRecord('spend', { id: 'spend', isOneTime: true });
    await project.updateRecord('spend', { id: 'spend', amountMinor: -4200 });
    await project.deleteRecord('spend', 'spend');
  });

  test.each([
    ['spend.created', '<@manager> recorded $6,400.00 of spend: Hosting · Staging'],
    ['spend.changed', '<@manager> changed an entry to a refund of $42.00: Hosting · Staging'],
    ['spend.deleted', '<@manager> removed a refund of $42.00: Hosting · Staging'],
  ])('writes one %s event', async (kind, expectedText) => {
    expect(await fetchEventTexts(project, kind)).toEqual([expectedText]);
  });
});

describe('milestone events', () => {
  let project;
  beforeAll(async () => {
    project = await createPlanningProject();
    await project.createRecord('milestones', MILESTONE);
    await project.updateRecord('milestones', { id: 'beta', title: 'Beta' });
    await project.updateRecord('milestones', { id: 'beta', dueDate: '2027-04-11' });
    await project.updateRecord('milestones', { id: 'beta', status: 'done' });
  });

  test.each([
    ['milestone.created', '<@manager> added a milestone: Public beta'],
    ['milestone.moved', '<@manager> moved a milestone 5 days later: Beta'],
    ['milestone.reached', '<@manager> marked a milestone as done: Beta'],
  ])('writes one %s event', async (kind, expectedText) => {
    expect(await fetchEventTexts(project, kind)).toEqual([expectedText]);
  });
});

describe('risk events', () => {
  let project;
  beforeAll(async () => {
    project = await createPlanningProject();
    await project.createRecord('risks', { id: 'outage', title: 'Downtime' });
    await project.updateRecord('risks', { id: 'outage', title: 'Outage' });
    await project.updateRecord('risks', { id: 'outage', severity: 'high' });
    await project.updateRecord('risks', { id: 'outage', open: false });
  });

  test.each([
    ['risk.opened', '<@manager> added a medium risk: Downtime'],
    ['risk.changed', '<@manager> changed a risk to high: Outage'],
    ['risk.closed', '<@manager> closed a risk: Outage'],
  ])('writes one %s event', async (kind, expectedText) => {
    expect(await fetchEventTexts(project, kind)).toEqual([expectedText]);
  });
});

describe('validation', () => {
  let project;
  beforeAll(async () => {
    project = await createPlanningProject({ timezone: 'America/Los_Angeles' });
    // It is still March 1 in the project's time zone.
    project.setTime('2027-03-02T01:00Z');
  });

  test.each([
    [{ date: '2027-03-02' }, 'The date can’t be in the future.'],
    [{ amountMinor: 0 }, 'Enter an amount other than zero.'],
    [{ amountMinor: 14.99 }, 'Enter a valid amount.'],
    [{ category: '__name__' }, 'A category can’t start with two underscores.'],
  ])('rejects spend with %j', async (fields, expectedMessage) => {
    await expect(project.createRecord('spend', { ...SPEND, ...fields })).rejects.toThrow(
      expectedMessage,
    );
  });

  test.each([
    [{ points: 101 }, 'Enter a whole number from 0 to 100.'],
    [{ assigneeId: 'non-member' }, 'That person is no longer in this project.'],
    [{ sprintId: 'unknown' }, 'does not exist'],
  ])('rejects an item with %j', async (fields, expectedMessage) => {
    await expect(
      project.createRecord('backlogItems', { title: 'Cards', ...fields }),
    ).rejects.toThrow(expectedMessage);
  });

  test('rejects a milestone on a date that does not exist', async () => {
    await expect(
      project.createRecord('milestones', { ...MILESTONE, dueDate: '2027-02-29' }),
    ).rejects.toThrow('Choose a valid date.');
  });
});

test('a category with a dot and a slash is totaled under its own name', async () => {
  const project = await createPlanningProject();

  await project.createRecord('spend', { ...SPEND, category: 'Fly.io / CI' });

  expect((await project.fetchRecord('summaries', 'overview')).spentByCategory).toEqual({
    'Fly.io / CI': 640_000,
  });
});
