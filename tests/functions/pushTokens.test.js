import { createRecord } from '../../dev/projectActions.js';
import {
  createTestClient,
  createTestMember,
  createTestProject,
  createTestUser,
} from '../support/clients.js';
import { fetchPushTokens, registerPushDevice, waitForPushDeliveries } from '../support/push.js';

describe('claimPushToken', () => {
  test('a claimed token receives the pushes of project events', async () => {
    const project = await createTestProject();
    const engineer = await createTestMember(project, 'engineer');
    const token = await registerPushDevice(engineer);

    await createRecord(project.manager, project.projectId, 'backlogItems', {
      title: 'Autocomplete',
      assigneeId: engineer.userId,
    });

    expect(await waitForPushDeliveries(engineer.userId)).toMatchObject([
      { token, title: 'CHK-1 was assigned to you', badgeCount: 1 },
    ]);
  });

  test('moves a token from the device’s earlier user', async () => {
    const [earlierUser, laterUser] = await Promise.all([createTestUser(), createTestUser()]);
    const token = await registerPushDevice(earlierUser);

    await registerPushDevice(laterUser, token);

    expect(await fetchPushTokens(earlierUser.userId)).toEqual([]);
    expect(await fetchPushTokens(laterUser.userId)).toMatchObject([{ token }]);
  });

  test.each([
    ['another user’s id', { userId: 'someone' }],
    ['an unknown platform', { platform: 'web' }],
    ['an empty token', { token: '' }],
  ])('rejects %s', async (description, fields) => {
    const user = await createTestUser();

    await expect(
      user.callFunction('claimPushToken', { token: 'a1b2', platform: 'ios', ...fields }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('releasePushToken', () => {
  test('deletes a token without a sign-in', async () => {
    const user = await createTestUser();
    const token = await registerPushDevice(user);

    await createTestClient().callFunction('releasePushToken', { token, userId: user.userId });

    expect(await fetchPushTokens(user.userId)).toEqual([]);
  });

  test.each([
    ['the request names the device’s earlier user', { userId: 'earlier-user' }],
    ['the caller does not know it', { token: 'other-token' }],
  ])('keeps a token when %s', async (description, fields) => {
    const user = await createTestUser();
    const token = await registerPushDevice(user);

    await createTestClient().callFunction('releasePushToken', {
      token,
      userId: user.userId,
      ...fields,
    });

    expect(await fetchPushTokens(user.userId)).toMatchObject([{ token }]);
  });
});
