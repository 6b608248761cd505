import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import { sumUnreadCounts } from '../../../domain/conversations.js';
import { AppError } from '../../../domain/errors.js';
import { isFocusActive } from '../../../domain/pushPolicy.js';
import { countNewInboxEntries } from '../inbox/inboxEntries.js';
import { deletePushToken, fetchPushTokens } from './pushTokens.js';

// Longer than the period in which Cloud Functions retries a trigger.
const RECEIPT_LIFETIME_DAYS = 8;

/** Returns null for a deleted account. `reader` is the database or a transaction. */
async function readActiveProfile(reader, userRef) {
  const deletionMarkerRef = userRef.firestore.doc(`deletedUsers/${userRef.id}`);
  const [deletionMarker, profile] = await reader.getAll(deletionMarkerRef, userRef, {
    fieldMask: ['focusOn', 'quietStart', 'quietEnd', 'timezone', 'lastSeenAt'],
  });
  return profile.exists && !deletionMarker.exists ? profile.data() : null;
}

/** Creates the receipt and returns the profile, or null if an earlier call created it. */
async function claimNotification(userRef, receiptRef, time) {
  try {
    return await userRef.firestore.runTransaction(async (transaction) => {
      const profile = await readActiveProfile(transaction, userRef);
      if (profile)
        transaction.create(receiptRef, { expiresAt: addDays(time, RECEIPT_LIFETIME_DAYS) });
      return profile;
    });
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return null;
    throw error;
  }
}

/** Returns the sum of the Messages and Inbox tab badges. */
async function calculateBadgeCount(userRef, { lastSeenAt }) {
  const [unreadCounts, newEventCount] = await Promise.all([
    userRef.collection('unreadCounts').get(),
    countNewInboxEntries(userRef.firestore, { userId: userRef.id, lastSeenAt }),
  ]);
  return sumUnreadCounts(unreadCounts.docs.map((snapshot) => snapshot.data())) + newEventCount;
}

function deliverToDevices({ database, pushGateway }, pushTokens, push) {
  return Promise.all(
    pushTokens.map(async (pushToken) => {
      const status = await pushGateway.deliverPush(pushToken, push);
      if (status === 'unregistered') await deletePushToken(database, pushToken);
      return status;
    }),
  );
}

async function sendBadge(dependencies, { userRef, pushTokens }) {
  const profile = await readActiveProfile(dependencies.database, userRef);
  if (!profile) return;
  const badgeCount = await calculateBadgeCount(userRef, profile);
  await deliverToDevices(dependencies, pushTokens, { notification: null, badgeCount });
}

async function sendNotification(
  dependencies,
  { userRef, pushTokens, notification, bypassesFocus },
) {
  const time = dependencies.clock.getCurrentTime();
  const receiptRef = userRef.collection('pushReceipts').doc(notification.notificationId);
  const profile = await claimNotification(userRef, receiptRef, time);
  if (!profile) return;

  const isSuppressed = !bypassesFocus && isFocusActive(profile, time);
  const statuses = await deliverToDevices(dependencies, pushTokens, {
    notification: isSuppressed ? null : notification,
    badgeCount: await calculateBadgeCount(userRef, profile),
  });
  if (!isSuppressed && statuses.includes('unavailable') && !statuses.includes('delivered')) {
    await receiptRef.delete();
    throw new AppError('unavailable', `no push service accepted notification ${receiptRef.id}`);
  }
}

/**
 * Sends `{ notificationId, title, body, target }` and the current badge count to the user's devices,
 * once per `notificationId`. With `isBadgeOnly`, or in Focus without `bypassesFocus`, it sends only
 * the badge count. It throws if a push service's outage kept the notification from every device, so
 * that the calling trigger is retried.
 */
export async function sendPush(
  dependencies,
  { userId, bypassesFocus, isBadgeOnly, ...notification },
) {
  const pushTokens = await fetchPushTokens(dependencies.database, userId);
  if (pushTokens.length === 0) return;

  const userRef = dependencies.database.collection('users').doc(userId);
  if (isBadgeOnly) {
    await sendBadge(dependencies, { userRef, pushTokens });
  } else {
    await sendNotification(dependencies, { userRef, pushTokens, notification, bypassesFocus });
  }
}
