import { createHash } from 'node:crypto';
import { ANDROID_CHANNEL_ID } from '../../../domain/pushTokens.js';

// Both services cap a payload at 4,096 bytes. These limits leave room for the longest ids.
const MAX_TITLE_BYTES = 256;
const MAX_BODY_BYTES = 2048;
const ELLIPSIS = '…';

function countJsonBytes(text) {
  return Buffer.byteLength(JSON.stringify(text).slice(1, -1));
}

/** Cuts `text` between graphemes so that its JSON encoding takes at most `maxBytes`. */
export function truncateToBytes(text, maxBytes) {
  if (countJsonBytes(text) <= maxBytes) return text;

  let prefix = '';
  let byteCount = countJsonBytes(ELLIPSIS);
  for (const { segment } of new Intl.Segmenter().segment(text)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > maxBytes) break;
    prefix += segment;
  }
  return prefix + ELLIPSIS;
}

function buildContent(userId, { notificationId, title, body, target }) {
  return {
    title: truncateToBytes(title, MAX_TITLE_BYTES),
    body: truncateToBytes(body, MAX_BODY_BYTES),
    data: { userId, target },
    // A device replaces a notification that has the same id, which APNs limits to 64 bytes.
    collapseId: createHash('sha256').update(notificationId).digest('base64url'),
  };
}

/** Returns the options of a node-apn Notification. expo-notifications reads its data from `body`. */
export function buildApnsNotification({ userId }, { notification, badgeCount }) {
  if (!notification) return { pushType: 'alert', rawPayload: { aps: { badge: badgeCount } } };

  const { title, body, data, collapseId } = buildContent(userId, notification);
  const aps = {
    alert: { title, body },
    badge: badgeCount,
    sound: 'default',
    'thread-id': notification.target.targetId,
  };
  return { pushType: 'alert', collapseId, rawPayload: { aps, body: data } };
}

/** Returns a data-only message with the keys that expo-notifications presents. */
export function buildFcmMessage({ userId, token }, { notification, badgeCount }) {
  const { title, body, data, collapseId } = buildContent(userId, notification);
  return {
    token,
    android: { priority: 'high' },
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: ANDROID_CHANNEL_ID,
      tag: collapseId,
      badge: String(badgeCount),
    },
  };
}
