import { buildFcmMessage } from './payloads.js';

const STATUS_BY_ERROR_CODE = {
  'messaging/registration-token-not-registered': 'unregistered',
  'messaging/internal-error': 'unavailable',
  'messaging/message-rate-exceeded': 'unavailable',
  'messaging/server-unavailable': 'unavailable',
  'app/network-error': 'unavailable',
  'app/network-timeout': 'unavailable',
};

/** `messaging` is firebase-admin's Messaging service. */
export function createFcmSender(messaging) {
  async function deliverPush(pushToken, push) {
    // Android derives an icon's badge from visible notifications, so a count alone has no effect.
    if (!push.notification) return 'skipped';
    try {
      await messaging.send(buildFcmMessage(pushToken, push));
      return 'delivered';
    } catch (error) {
      if (error.code in STATUS_BY_ERROR_CODE) return STATUS_BY_ERROR_CODE[error.code];
      throw error;
    }
  }

  return { deliverPush };
}
