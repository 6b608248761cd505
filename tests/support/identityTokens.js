import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { createLocalJWKSet, SignJWT } from 'jose';
import { createIdentityTokenVerifier } from '../../functions/src/account/identityTokenVerifier.js';

const ISSUERS = {
  'apple.com': 'https://appleid.apple.com',
  'google.com': 'https://accounts.google.com',
};

export function generateSigningKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

const { publicKey, privateKey } = generateSigningKeys();
const keySet = createLocalJWKSet({ keys: [publicKey.export({ format: 'jwk' })] });

/** The real verifier, trusting a key that was generated in this process. */
export const verifyIdentityToken = createIdentityTokenVerifier({
  'apple.com': { keySet, getClientId: () => 'apple.com-client' },
  'google.com': { keySet, getClientId: () => 'google.com-client' },
});

/** Returns `{ providerId, idToken, rawNonce }`, valid unless `claims` or `signingKey` say otherwise. */
export async function createIdentity(providerId, claims = {}, signingKey = privateKey) {
  const rawNonce = randomUUID();
  const idToken = await new SignJWT({
    iss: ISSUERS[providerId],
    aud: `${providerId}-client`,
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: createHash('sha256').update(rawNonce).digest('hex'),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(signingKey);
  return { providerId, idToken, rawNonce };
}
