import { randomUUID } from 'node:crypto';
import { PUSH_DELIVERIES_COLLECTION } from '../../dev/server/fakeServerPushGateway.js';
import { runAsEmulatorOwner } from './mockTokenClient.js';
import { waitForDocuments } from './queries.js';

/** Waits on a collection that the rules close to clients. */
function waitForUserDocuments(collectionPath, userId, isExpected) {
  const descriptor = { collectionPath, filters: [['userId', '==', userId]] };
  return runAsEmulatorOwner((owner) => waitForDocuments(owner, descriptor, isExpected));
}

/** Registers a device for `client`'s user, who gets no push without one. Returns its token. */
export async function registerPushDevice(client, token = randomUUID()) {
  await client.callFunction('claimPushToken', { token, platform: 'android' });
  return token;
}

export function waitForPushTokens(userId, isExpected) {
  return waitForUserDocuments('pushTokens', userId, isExpected);
}

export function fetchPushTokens(userId) {
  return waitForPushTokens(userId, () => true);
}

/**
 * Resolves with the user's deliveries, oldest first, once they satisfy `isExpected` (by default,
 * once there is one). A delivery is `{ token, badgeCount, isBadgeOnly }`, plus
 * `{ notificationId, title, body, target }` unless it is badge-only.
 */
export async function waitForPushDeliveries(userId, isExpected) {
  const deliveries = await waitForUserDocuments(PUSH_DELIVERIES_COLLECTION, userId, isExpected);
  return deliveries.toSorted((first, second) => first.deliveredAt - second.deliveredAt);
}
