import { buildApnsNotification } from './payloads.js';

const HTTP_GONE = 410;
const HTTP_TOO_MANY_REQUESTS = 429;

// BadDeviceToken does not mean `unregistered`: a token of the other environment also causes it.
function getFailureStatus({ status, response }) {
  if (status === HTTP_GONE) return 'unregistered';
  if (!response || status === HTTP_TOO_MANY_REQUESTS || status >= 500) return 'unavailable';
  throw new Error(`APNs responded with status ${status}, reason ${response.reason}`);
}

/** `apn` is the @parse/node-apn module, and `providerOptions` are those of its Provider. */
export function createApnsSender(apn, { bundleId, ...providerOptions }) {
  // A provider connects on its first request.
  const providers = {
    development: new apn.Provider({ ...providerOptions, production: false }),
    production: new apn.Provider({ ...providerOptions, production: true }),
  };

  async function deliverPush(pushToken, push) {
    const provider = providers[pushToken.apnsEnvironment ?? 'production'];
    const notification = new apn.Notification({
      ...buildApnsNotification(pushToken, push),
      topic: bundleId,
    });
    // The token becomes part of the request's path.
    const { failed } = await provider.send(notification, encodeURIComponent(pushToken.token));
    return failed.length === 0 ? 'delivered' : getFailureStatus(failed[0]);
  }

  function closeConnections() {
    return Promise.all(Object.values(providers).map((provider) => provider.shutdown()));
  }

  return { deliverPush, closeConnections };
}
