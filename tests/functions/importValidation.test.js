import { createServerTeam } from '../support/serverTeam.js';

let team;
beforeAll(async () => {
  team = await createServerTeam();
});

function buildInput(row, collectionName = 'backlogItems') {
  return {
    projectId: team.projectId,
    collectionName,
    rows: [{ sourceKey: 'key', fields: { title: 'A' }, ...row }],
  };
}

test.each([
  ['points out of range', { fields: { title: 'A', points: 101 } }, 'backlogItems'],
  ['a server-assigned field', { fields: { title: 'A', number: 7 } }, 'backlogItems'],
  ['a sprint', { fields: { title: 'A', sprintId: 'sprint' } }, 'backlogItems'],
  ['a record id that is a path', { recordId: 'a/b/c' }, 'backlogItems'],
  ['a future date', { fields: { date: '2199-01-01', amountMinor: 1 } }, 'spend'],
  ['another collection', { fields: { role: 'manager' } }, 'memberships'],
])('importRecords rejects %s', async (description, row, collectionName) => {
  await expect(
    team.manager.callFunction('importRecords', buildInput(row, collectionName)),
  ).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('importRecords rejects an assignee from another project', async () => {
  const input = buildInput({ fields: { title: 'A', assigneeId: team.outsider.userId } });

  await expect(team.manager.callFunction('importRecords', input)).rejects.toThrow('assigneeId');
});

test('importRecords rejects two rows for one record', async () => {
  const input = buildInput();

  await expect(
    team.manager.callFunction('importRecords', {
      ...input,
      rows: [...input.rows, ...input.rows],
    }),
  ).rejects.toThrow('distinct');
});
