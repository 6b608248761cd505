import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

function matchesHash(text, expectedHash) {
  return timingSafeEqual(Buffer.from(hashText(text)), Buffer.from(expectedHash));
}

/** Returns a new `token` and the `storedFields` that verify it. */
export function createSourceToken(secretCipher) {
  const token = `mp_${randomBytes(24).toString('hex')}`;
  return {
    token,
    storedFields: { tokenHash: hashText(token), encryptedToken: secretCipher.encryptSecret(token) },
  };
}

export function signGithubBody(token, rawBody) {
  return `sha256=${createHmac('sha256', token).update(rawBody).digest('hex')}`;
}

/** GitHub signs the body with the token, which a hash cannot verify. Others send the token itself. */
export function isAuthenticRequest({ headers, rawBody }, secrets, secretCipher) {
  const signature = headers['x-hub-signature-256'];
  if (signature) {
    const token = secretCipher.decryptSecret(secrets.encryptedToken);
    return matchesHash(signature, hashText(signGithubBody(token, rawBody)));
  }
  const token = headers['x-gitlab-token'] ?? headers.authorization?.replace(/^Bearer /i, '') ?? '';
  return matchesHash(token, secrets.tokenHash);
}
