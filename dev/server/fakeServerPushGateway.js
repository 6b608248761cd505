export const PUSH_DELIVERIES_COLLECTION = 'fakePushDeliveries';

/** Records each push in Firestore, where tests in other processes can read it. */
export function createFakeServerPushGateway(database) {
  async function deliverPush({ userId, token }, { notification, badgeCount }) {
    await database.collection(PUSH_DELIVERIES_COLLECTION).add({
      // As in a real payload, JSON drops undefined fields, which Firestore would reject.
      ...JSON.parse(JSON.stringify(notification)),
      userId,
      token,
      badgeCount,
      isBadgeOnly: !notification,
      deliveredAt: new Date(),
    });
    return 'delivered';
  }

  return { deliverPush };
}
