import {
  createServerTeam,
  createServerUser,
  driver,
  fetchStoredFields,
  fetchStoredRoles,
} from '../support/serverTeam.js';

const UNKNOWN_CODE = '00000000';
const CREATION_TIME = new Date('2027-01-04T12:00:00Z');
let team;

beforeAll(async () => {
  team = await createServerTeam();
});

async function createInvite({ manager, projectId } = team, fields) {
  const { code } = await manager.callFunction('createInvite', {
    projectId,
    role: 'engineer',
    ...fields,
  });
  return code;
}

async function redeemAsNewUser(code, time) {
  const { userId } = await createServerUser();
  await driver.createClient(userId, time).callFunction('redeemInvite', { code });
  return userId;
}

describe('createInvite', () => {
  test('a code has 8 characters, none of them easy to misread', async () => {
    expect(await createInvite()).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test.each([{ maxUses: 0 }, { maxUses: 51 }, { role: 'owner' }])('rejects %j', async (fields) => {
    await expect(createInvite(team, fields)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('redeemInvite', () => {
  test('grants the invite’s role', async () => {
    const userId = await redeemAsNewUser(await createInvite(team, { role: 'stakeholder' }));

    expect((await fetchStoredRoles(team.projectId))[userId]).toBe('stakeholder');
  });

  test('accepts lower case and a space', async () => {
    const code = (await createInvite()).toLowerCase();

    const userId = await redeemAsNewUser(`${code.slice(0, 4)} ${code.slice(4)}`);

    expect((await fetchStoredRoles(team.projectId))[userId]).toBe('engineer');
  });

  test('an existing member changes neither their role nor the invite', async () => {
    const code = await createInvite(team, { role: 'manager' });

    await team.stakeholder.callFunction('redeemInvite', { code });

    expect((await fetchStoredRoles(team.projectId))[team.stakeholder.userId]).toBe('stakeholder');
    expect((await fetchStoredFields(`invites/${code}`)).usedBy).toEqual([]);
  });

  test('a code for two people rejects the third', async () => {
    const code = await createInvite(team, { maxUses: 2 });
    await redeemAsNewUser(code);
    await redeemAsNewUser(code);

    await expect(redeemAsNewUser(code)).rejects.toMatchObject({ code: 'invite-used' });
  });

  test('a single-use code admits one of two concurrent users', async () => {
    const code = await createInvite();

    const results = await Promise.allSettled([redeemAsNewUser(code), redeemAsNewUser(code)]);

    expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['invite-used', undefined]);
  });
});

describe('a removed member', () => {
  let member;
  let earlierCode;

  beforeEach(async () => {
    earlierCode = await createInvite(team, { maxUses: 5 });
    member = driver.createClient(await redeemAsNewUser(earlierCode));
    await team.manager.callFunction('removeMember', {
      projectId: team.projectId,
      memberId: member.userId,
    });
  });

  test('cannot rejoin with a code from before the removal', async () => {
    await expect(member.callFunction('redeemInvite', { code: earlierCode })).rejects.toMatchObject({
      code: 'invite-expired',
    });
  });

  test('rejoins with a new code', async () => {
    await member.callFunction('redeemInvite', { code: await createInvite() });

    expect((await fetchStoredRoles(team.projectId))[member.userId]).toBe('engineer');
  });
});

describe('expiry', () => {
  function createDatedInvite() {
    return createInvite({
      ...team,
      manager: driver.createClient(team.manager.userId, CREATION_TIME),
    });
  }

  test('a code works until 7 days have passed', async () => {
    const userId = await redeemAsNewUser(
      await createDatedInvite(),
      new Date('2027-01-11T11:59:59Z'),
    );

    expect((await fetchStoredRoles(team.projectId))[userId]).toBe('engineer');
  });

  test('a code expires after 7 days', async () => {
    const code = await createDatedInvite();

    await expect(redeemAsNewUser(code, new Date('2027-01-11T12:00:00Z'))).rejects.toMatchObject({
      code: 'invite-expired',
    });
  });
});

describe('after 10 wrong codes', () => {
  const failureTime = new Date();
  let userId;

  beforeEach(async () => {
    ({ userId } = await createServerUser());
    const client = driver.createClient(userId, failureTime);
    for (let attempt = 1; attempt <= 10; attempt += 1) {
      await expect(
        client.callFunction('redeemInvite', { code: UNKNOWN_CODE }),
      ).rejects.toMatchObject({
        code: 'invite-not-found',
      });
    }
  });

  async function redeemAfterMinutes(minuteCount) {
    const client = driver.createClient(
      userId,
      new Date(failureTime.getTime() + minuteCount * 60_000),
    );
    return client.callFunction('redeemInvite', { code: await createInvite() });
  }

  test('a valid code is rejected within the hour', async () => {
    await expect(redeemAfterMinutes(59)).rejects.toMatchObject({ code: 'invite-rate-limited' });
  });

  test('a valid code works an hour later', async () => {
    expect(await redeemAfterMinutes(60)).toEqual({ projectId: team.projectId });
  });
});

describe('revokeInvite', () => {
  test('a revoked code cannot be redeemed', async () => {
    const code = await createInvite();

    await team.manager.callFunction('revokeInvite', { projectId: team.projectId, code });

    await expect(redeemAsNewUser(code)).rejects.toMatchObject({ code: 'invite-not-found' });
  });

  test('leaves the code of another project in place', async () => {
    const code = await createInvite();

    await team.outsider.callFunction('revokeInvite', { projectId: team.otherProjectId, code });

    expect(await fetchStoredFields(`invites/${code}`)).toMatchObject({ projectId: team.projectId });
  });
});
