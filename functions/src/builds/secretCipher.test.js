import { createSecretCipher } from './secretCipher.js';
import { readEncryptionKey } from './settings.js';

const { encryptSecret, decryptSecret } = createSecretCipher(() => Buffer.alloc(32, 1));

test('decrypts what it encrypted', () => {
  expect(decryptSecret(encryptSecret('Bearer secret'))).toBe('Bearer secret');
});

test('encrypts the same text differently each time', () => {
  expect(encryptSecret('Bearer secret')).not.toBe(encryptSecret('Bearer secret'));
});

test('refuses a secret that another key encrypted', () => {
  const otherCipher = createSecretCipher(() => Buffer.alloc(32, 2));

  expect(() => decryptSecret(otherCipher.encryptSecret('Bearer secret'))).toThrow(
    'unable to authenticate',
  );
});

test.each([
  [{}, 'Missing settings: PIPELINE_ENCRYPTION_KEY'],
  [{ PIPELINE_ENCRYPTION_KEY: 'c2hvcnQ=' }, 'PIPELINE_ENCRYPTION_KEY must be 32 bytes'],
])('names the key’s setting when the environment is %j', (environment, expectedMessage) => {
  expect(() => readEncryptionKey(environment)).toThrow(expectedMessage);
});
