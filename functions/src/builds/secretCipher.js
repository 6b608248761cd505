import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: 16 };

/** `getKey` returns 32 bytes. It is called on use, since a secret is absent during deployment. */
export function createSecretCipher(getKey) {
  function encryptSecret(plaintext) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv(ALGORITHM, getKey(), nonce, CIPHER_OPTIONS);
    const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return [nonce, cipher.getAuthTag(), ciphertext]
      .map((part) => part.toString('base64'))
      .join('.');
  }

  function decryptSecret(encryptedSecret) {
    const [nonce, authTag, ciphertext] = encryptedSecret
      .split('.')
      .map((part) => Buffer.from(part, 'base64'));
    const decipher = createDecipheriv(ALGORITHM, getKey(), nonce, CIPHER_OPTIONS);
    decipher.setAuthTag(authTag);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
  }

  return { encryptSecret, decryptSecret };
}
