import { decodeJwt, UnsecuredJWT } from 'jose';
import {
  createIdentity,
  generateSigningKeys,
  verifyIdentityToken,
} from '../../../tests/support/identityTokens.js';

const INVALID_TOKEN_ERROR = { code: 'platform-sign-in-failed' };

test.each([
  ['apple.com', 'https://appleid.apple.com'],
  ['google.com', 'https://accounts.google.com'],
  ['google.com', 'accounts.google.com'],
])('returns the claims of a %s token issued by %s', async (providerId, iss) => {
  const identity = await createIdentity(providerId, { iss, sub: 'subject-1' });

  expect((await verifyIdentityToken(identity)).sub).toBe('subject-1');
});

test.each([
  ['the other provider’s issuer', { iss: 'https://accounts.google.com' }],
  ['another app’s audience', { aud: 'other-client' }],
  ['a past expiry', { exp: 1_000_000_000 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['no nonce', { nonce: undefined }],
])('rejects a token with %s', async (description, claims) => {
  const identity = await createIdentity('apple.com', claims);

  await expect(verifyIdentityToken(identity)).rejects.toMatchObject(INVALID_TOKEN_ERROR);
});

test('rejects the token’s own nonce claim as rawNonce', async () => {
  const identity = await createIdentity('apple.com');
  const rawNonce = decodeJwt(identity.idToken).nonce;

  await expect(verifyIdentityToken({ ...identity, rawNonce })).rejects.toMatchObject(
    INVALID_TOKEN_ERROR,
  );
});

test('rejects a token signed with another key', async () => {
  const identity = await createIdentity('apple.com', {}, generateSigningKeys().privateKey);

  await expect(verifyIdentityToken(identity)).rejects.toMatchObject(INVALID_TOKEN_ERROR);
});

test('rejects an unsigned token', async () => {
  const identity = await createIdentity('apple.com');
  const idToken = new UnsecuredJWT(decodeJwt(identity.idToken)).encode();

  await expect(verifyIdentityToken({ ...identity, idToken })).rejects.toMatchObject(
    INVALID_TOKEN_ERROR,
  );
});
