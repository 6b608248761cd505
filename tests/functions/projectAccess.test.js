import { FUNCTION_DEFINITIONS } from '../../functions/src/definitions.js';
import { runCallable } from '../../functions/src/runCallable.js';
import { createRemovedMember, createServerTeam, driver } from '../support/serverTeam.js';

const INPUTS_BY_MANAGER_CALLABLE = {
  updateProject: { fields: { name: 'Renamed' } },
  deleteProject: {},
  createInvite: { role: 'manager' },
  revokeInvite: { code: 'K7M2QX9A' },
  changeMemberRole: { memberId: 'member', role: 'manager' },
  removeMember: { memberId: 'member' },
};

let team;

beforeAll(async () => {
  team = await createServerTeam();
  team.removedManager = await createRemovedMember(team, 'manager');
});

describe.each(Object.entries(INPUTS_BY_MANAGER_CALLABLE))('%s', (functionName, input) => {
  test.each(['engineer', 'stakeholder', 'outsider', 'removedManager'])(
    'is denied to the %s',
    async (actor) => {
      await expect(
        team[actor].callFunction(functionName, { ...input, projectId: team.projectId }),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );
});

test.each([
  ...Object.keys(INPUTS_BY_MANAGER_CALLABLE),
  'createProject',
  'redeemInvite',
  'claimPushToken',
  'deleteAccount',
])('%s rejects a signed-out request', async (functionName) => {
  await expect(
    runCallable(FUNCTION_DEFINITIONS[functionName], driver.dependencies, { data: {} }),
  ).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
