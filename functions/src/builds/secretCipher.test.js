import { createSecretCipher } from './secretCipher.js';

const { encryptSecret, decryptSecret } = createSecretCipher(() => Buffer.alloc(32, 1));

test('decrypts what it encrypted', () => {
  expect(decryptSecret(encryptSecret('Bearer secret'))).toBe('Bearer secret');
});

test('encrypts the same text differently each time', () => {
  expect(encryptSecret('Bearer secret')).not.toBe(encryptSecret('Bearer secret'));
});

test('rejects a secret that another key encrypted', () => {
  const otherCipher = createSecretCipher(() => Buffer.alloc(32, 2));

  expect(() => decryptSecret(otherCipher.encryptSecret('Bearer secret'))).toThrow(
    'unable to authenticate',
  );
});
