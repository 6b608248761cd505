import { createRecord } from '../../dev/projectActions.js';
import { createTestClient } from '../support/clients.js';
import { createRemovedMember, createServerTeam, fetchStoredFields } from '../support/serverTeam.js';
import { createPlannedSprint } from '../support/sprints.js';

const SPRINT_INPUT = { sprintId: 'sprint' };
const IMPORT_INPUT = {
  collectionName: 'backlogItems',
  rows: [{ sourceKey: 'key', fields: { title: 'Imported' } }],
};

let team;
beforeAll(async () => {
  team = { ...(await createServerTeam()), signedOutClient: createTestClient() };
  team.removedManager = await createRemovedMember(team, 'manager');
  await createPlannedSprint(team);
});

function callAs(actor, functionName, input) {
  return team[actor].callFunction(functionName, { projectId: team.projectId, ...input });
}

describe.each([
  ['startSprint', SPRINT_INPUT],
  ['closeSprint', SPRINT_INPUT],
  ['importRecords', IMPORT_INPUT],
  ['checkImportLimit', IMPORT_INPUT],
])('%s', (functionName, input) => {
  test.each([
    ['engineer', 'permission-denied'],
    ['stakeholder', 'permission-denied'],
    ['outsider', 'permission-denied'],
    ['removedManager', 'permission-denied'],
    ['signedOutClient', 'unauthenticated'],
  ])('rejects the %s with %s', async (actor, code) => {
    await expect(callAs(actor, functionName, input)).rejects.toMatchObject({ code });
  });
});

describe('fetchExportPage', () => {
  const fetchPageAs = (actor) => callAs(actor, 'fetchExportPage', { collectionName: 'spend' });

  test.each(['manager', 'engineer', 'stakeholder'])('allows the %s', async (actor) => {
    expect(await fetchPageAs(actor)).toEqual({ records: [] });
  });

  test.each([
    ['outsider', 'permission-denied'],
    ['removedManager', 'permission-denied'],
    ['signedOutClient', 'unauthenticated'],
  ])('rejects the %s with %s', async (actor, code) => {
    await expect(fetchPageAs(actor)).rejects.toMatchObject({ code });
  });
});

describe('another project’s id', () => {
  beforeAll(() =>
    createPlannedSprint(
      { projectId: team.otherProjectId, manager: team.outsider },
      { id: 'foreign' },
    ),
  );

  test.each(['startSprint', 'closeSprint'])('is not found by %s', async (functionName) => {
    await expect(callAs('manager', functionName, { sprintId: 'foreign' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('in an imported row leaves that project’s record unchanged', async () => {
    const { outsider, otherProjectId } = team;
    const recordId = await createRecord(outsider, otherProjectId, 'backlogItems', {
      title: 'Original',
    });

    await callAs('manager', 'importRecords', {
      ...IMPORT_INPUT,
      rows: [{ ...IMPORT_INPUT.rows[0], recordId }],
    });

    const item = await fetchStoredFields(`projects/${otherProjectId}/backlogItems/${recordId}`);
    expect(item.title).toBe('Original');
  });
});
