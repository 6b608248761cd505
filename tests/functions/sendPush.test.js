import { fanOutEvent } from '../../functions/src/inbox/fanOutEvent.js';
import { fetchPushTokens } from '../../functions/src/push/pushTokens.js';
import { sendPush } from '../../functions/src/push/sendPush.js';
import { createIsolatedInboxServer } from '../support/isolatedInboxServer.js';
import { NOTIFICATION } from '../support/pushFixtures.js';

const { database, dependencies, seedUser, seedDevice, seedProject, seedEvent, listDeliveries } =
  createIsolatedInboxServer();

function pushToUser(user, fields, dependencyOverrides) {
  return sendPush(
    { ...dependencies, ...dependencyOverrides },
    { ...NOTIFICATION, userId: user.id, ...fields },
  );
}

/** Pushes through a gateway that answers `getStatus(pushToken)`. */
function pushWithStatus(user, getStatus) {
  return pushToUser(
    user,
    {},
    { pushGateway: { deliverPush: async (pushToken) => getStatus(pushToken) } },
  );
}

function listDeliveryTypes(user) {
  return listDeliveries(user.id).map(({ notification }) => (notification ? 'alert' : 'badge'));
}

describe('Focus', () => {
  test('quiet hours over midnight suppress alerts from their start until their end', async () => {
    const user = await seedUser({
      quietStart: '22:00',
      quietEnd: '07:00',
      timezone: 'Europe/Berlin',
    });
    const instants = [
      '2027-01-11T20:59Z',
      '2027-01-11T21:00Z',
      '2027-01-11T23:30Z',
      '2027-01-12T06:00Z',
    ];

    for (const instant of instants) {
      await pushToUser(
        user,
        { notificationId: instant },
        { clock: { getCurrentTime: () => new Date(instant) } },
      );
    }

    expect(listDeliveryTypes(user)).toEqual(['alert', 'badge', 'badge', 'alert']);
  });

  test('with Focus on, only the badge is sent', async () => {
    const user = await seedUser({ focusOn: true });
    await database.doc(`users/${user.id}/unreadCounts/general`).set({ count: 2 });

    await pushToUser(user);

    expect(listDeliveries(user.id)).toMatchObject([{ notification: null, badgeCount: 2 }]);
  });

  test('bypassesFocus alerts with Focus on', async () => {
    const user = await seedUser({ focusOn: true });

    await pushToUser(user, { bypassesFocus: true });

    expect(listDeliveryTypes(user)).toEqual(['alert']);
  });

  test('a suppressed push is not replayed after Focus ends', async () => {
    const user = await seedUser({ focusOn: true });
    await pushToUser(user);
    await database.doc(`users/${user.id}`).update({ focusOn: false });

    await pushToUser(user);

    expect(listDeliveryTypes(user)).toEqual(['badge']);
  });
});

describe('badge', () => {
  test('isBadgeOnly sends no alert', async () => {
    const user = await seedUser();

    await pushToUser(user, { isBadgeOnly: true });

    expect(listDeliveryTypes(user)).toEqual(['badge']);
  });

  test('adds unread messages to the events of others since lastSeenAt', async () => {
    const user = await seedUser({ lastSeenAt: new Date('2027-01-05') });
    const projectId = await seedProject([user]);
    const seenEvent = { createdAt: new Date('2027-01-04') };
    const newEvent = { createdAt: new Date('2027-01-06') };
    const ownEvent = { ...newEvent, actorId: user.id };
    for (const event of [seenEvent, newEvent, ownEvent]) {
      await fanOutEvent(dependencies, await seedEvent(projectId, event));
    }
    await database.doc(`users/${user.id}/unreadCounts/general`).set({ count: 4 });

    await pushToUser(user);

    expect(listDeliveries(user.id)).toMatchObject([{ badgeCount: 5 }]);
  });
});

describe('delivery', () => {
  test('reaches each of the user’s devices', async () => {
    const user = await seedUser();
    await seedDevice(user.id);

    await pushToUser(user);

    expect(listDeliveryTypes(user)).toEqual(['alert', 'alert']);
  });

  test('concurrent calls alert once', async () => {
    const user = await seedUser();

    await Promise.all([1, 2, 3].map(() => pushToUser(user)));

    expect(listDeliveryTypes(user)).toEqual(['alert']);
  });

  test.each([
    ['unregistered', 0],
    ['failed', 1],
  ])('the status %s leaves %i tokens', async (status, expectedCount) => {
    const user = await seedUser();

    await pushWithStatus(user, () => status);

    expect(await fetchPushTokens(database, user.id)).toHaveLength(expectedCount);
  });

  test('a push that fails in an outage is delivered by the retry', async () => {
    const user = await seedUser();
    await expect(pushWithStatus(user, () => 'unavailable')).rejects.toMatchObject({
      code: 'unavailable',
    });

    await pushToUser(user);

    expect(listDeliveryTypes(user)).toEqual(['alert']);
  });

  test('a push that reached one of two devices is not repeated', async () => {
    const user = await seedUser();
    await seedDevice(user.id, 'tablet');
    await pushWithStatus(user, ({ token }) => (token === 'tablet' ? 'delivered' : 'unavailable'));

    await pushToUser(user);

    expect(listDeliveries(user.id)).toEqual([]);
  });

  test('a deleted account gets no push and no new document', async () => {
    const user = await seedUser();
    await database.doc(`deletedUsers/${user.id}`).set({});

    await pushToUser(user);

    expect(listDeliveries(user.id)).toEqual([]);
    expect(await database.doc(`users/${user.id}`).listCollections()).toEqual([]);
  });
});
