/** The `secrets` of every function definition that calls sendPush. */
export const PUSH_SECRETS = ['APNS_PRIVATE_KEY'];

const APNS_SETTING_NAMES = ['APNS_BUNDLE_ID', 'APNS_KEY_ID', 'APNS_TEAM_ID', ...PUSH_SECRETS];

export function readApnsSettings(environment) {
  const missingNames = APNS_SETTING_NAMES.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`Missing settings: ${missingNames.join(', ')}`);
  return {
    bundleId: environment.APNS_BUNDLE_ID,
    token: {
      // node-apn takes a malformed string for a file path, and would log it in the error.
      key: Buffer.from(environment.APNS_PRIVATE_KEY),
      keyId: environment.APNS_KEY_ID,
      teamId: environment.APNS_TEAM_ID,
    },
  };
}
