import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import { sumUnreadCounts } from '../../../domain/conversations.js';
import { AppError } from '../../../domain/errors.js';
import { isFocusActive } from '../../../domain/pushPolicy.js';
import { getDeletionMarkerRef } from '../common/access.js';
import { countNewInboxEntries } from '../inbox/inboxEntries.js';
import { deletePushToken, fetchPushTokens } from './pushTokens.js';

// Longer than the period in which Cloud Functions retries a trigger.
const RECEIPT_LIFETIME_DAYS = 8;

/** Returns null for a deleted account. `reader` is the database or a transaction. */
async function readActiveProfile(reader, userRef) {
  const deletionMarkerRef = getDeletionMarkerRef(userRef.firestore, userRef.id);
  const [deletionMarker, profile] = await reader.getAll(deletionMarkerRef, userRef, {
    fieldMask: ['focusOn', 'quietStart', 'quietEnd', 'timezone', 'lastSeenAt'],
  });
  return profile.exists && !deletionMarker.exists ? profile.data() : null;
}

/** Returns the sum of the Messages and Inbox tab badges. */
async function calculateBadgeCount(userRef, { lastSeenAt }) {
  const [unreadCounts, newEventCount] = await Promise.all([
    userRef.collection('unreadCounts').get(),
    countNewInboxEntries(userRef.firestore, { userId: userRef.id, lastSeenAt }),
  ]);
  return sumUnreadCounts(unreadCounts.docs.map((snapshot) => snapshot.data())) + newEventCount;
}

/** Returns false if an earlier call created the receipt, or the account has just been deleted. */
async function createReceipt({ database, clock }, userRef, receiptRef) {
  const expiresAt = addDays(clock.getCurrentTime(), RECEIPT_LIFETIME_DAYS);
  try {
    return await database.runTransaction(async (transaction) => {
      const isActive = Boolean(await readActiveProfile(transaction, userRef));
      if (isActive) transaction.create(receiptRef, { expiresAt });
      return isActive;
    });
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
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
  const { database, clock } = dependencies;
  const pushTokens = await fetchPushTokens(database, userId);
  if (pushTokens.length === 0) return;

  const userRef = database.collection('users').doc(userId);
  const profile = await readActiveProfile(database, userRef);
  if (!profile) return;

  const badgeCount = await calculateBadgeCount(userRef, profile);
  if (isBadgeOnly) {
    await deliverToDevices(dependencies, pushTokens, { notification: null, badgeCount });
    return;
  }

  // A suppressed notification gets a receipt too, so that no retry replays it once Focus has ended.
  const receiptRef = userRef.collection('pushReceipts').doc(notification.notificationId);
  if (!(await createReceipt(dependencies, userRef, receiptRef))) return;

  const isSuppressed = !bypassesFocus && isFocusActive(profile, clock.getCurrentTime());
  const statuses = await deliverToDevices(dependencies, pushTokens, {
    notification: isSuppressed ? null : notification,
    badgeCount,
  });
  if (!isSuppressed && statuses.includes('unavailable') && !statuses.includes('delivered')) {
    await receiptRef.delete();
    throw new AppError('unavailable', `no push service accepted notification ${receiptRef.id}`);
  }
}
