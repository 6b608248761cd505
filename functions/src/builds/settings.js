import { readSettings } from '../common/settings.js';

/** The `secrets` of every function definition that uses the secret cipher. */
export const BUILD_SECRETS = ['PIPELINE_ENCRYPTION_KEY'];

const KEY_BYTES = 32;

export function readEncryptionKey(environment) {
  const { PIPELINE_ENCRYPTION_KEY } = readSettings(BUILD_SECRETS, environment);
  const key = Buffer.from(PIPELINE_ENCRYPTION_KEY, 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Error(
      `PIPELINE_ENCRYPTION_KEY must be ${KEY_BYTES} bytes in base64, received ${key.length}`,
    );
  }
  return key;
}
