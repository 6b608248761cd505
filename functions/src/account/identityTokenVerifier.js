import { createHash } from 'node:crypto';
import { errors, jwtVerify } from 'jose';
import { AppError } from '../../../domain/errors.js';
import { APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID } from '../../../domain/identityProviders.js';

const ISSUERS_BY_PROVIDER_ID = {
  [APPLE_PROVIDER_ID]: ['https://appleid.apple.com'],
  [GOOGLE_PROVIDER_ID]: ['https://accounts.google.com', 'accounts.google.com'],
};

function createInvalidTokenError(reason) {
  return new AppError('platform-sign-in-failed', `idToken is invalid: ${reason}`);
}

/**
 * Returns a function that checks an ID token's signature, issuer, audience, expiry and nonce, and
 * resolves with its claims. `providers` maps a provider id to `{ keySet, getClientId }`.
 */
export function createIdentityTokenVerifier(providers) {
  return async function verifyIdentityToken({ providerId, idToken, rawNonce }) {
    const { keySet, getClientId } = providers[providerId];
    const { payload: claims } = await jwtVerify(idToken, keySet, {
      algorithms: ['RS256'],
      issuer: ISSUERS_BY_PROVIDER_ID[providerId],
      audience: getClientId(),
      requiredClaims: ['sub', 'exp'],
    }).catch((error) => {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
    });

    if (claims.nonce !== createHash('sha256').update(rawNonce).digest('hex')) {
      throw createInvalidTokenError('"nonce" claim is not the SHA-256 hash of rawNonce');
    }
    return claims;
  };
}
