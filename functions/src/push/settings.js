import { readSettings } from '../common/settings.js';

/** The `secrets` of every function definition that calls sendPush. */
export const PUSH_SECRETS = ['APNS_PRIVATE_KEY'];

export function readApnsSettings(environment) {
  const settings = readSettings(
    ['APNS_BUNDLE_ID', 'APNS_KEY_ID', 'APNS_TEAM_ID', ...PUSH_SECRETS],
    environment,
  );
  return {
    bundleId: settings.APNS_BUNDLE_ID,
    token: {
      // node-apn takes a malformed string for a file path, and would log it in the error.
      key: Buffer.from(settings.APNS_PRIVATE_KEY),
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
  };
}
