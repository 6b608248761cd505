import { AppError } from '../../../domain/errors.js';
import { APPLE_PROVIDER_ID } from '../../../domain/identityProviders.js';
import { ignoreMissingUser } from './authUsers.js';

function pickEmailFields(providerId, claims) {
  // Apple sends this claim as a boolean or as a string.
  if (!claims.email || String(claims.email_verified) !== 'true') return {};
  // Google is authoritative only for Gmail addresses and for hosted domains.
  const emailVerified =
    providerId === APPLE_PROVIDER_ID || claims.email.endsWith('@gmail.com') || Boolean(claims.hd);
  return { email: claims.email, emailVerified };
}

// The address is set together with the link, so an interruption leaves no user that reserves it.
async function createLinkedUser(auth, providerId, claims) {
  const { uid } = await auth.createUser({ displayName: claims.name });
  try {
    return await auth.updateUser(uid, {
      ...pickEmailFields(providerId, claims),
      providerToLink: { providerId, uid: claims.sub },
    });
  } catch (error) {
    await auth.deleteUser(uid);
    if (error.code !== 'auth/email-already-exists') throw error;
    throw new AppError(
      'auth/account-exists-with-different-credential',
      `"email" claim belongs to a user that is not linked to this ${providerId} subject`,
    );
  }
}

/**
 * The fallback for signInWithCredential: returns a custom token for the user whom the provider's
 * token identifies by subject, never by e-mail. A signed-in caller can only reauthenticate.
 */
export async function createSignInToken({ auth, verifyIdentityToken }, { userId, input }) {
  const { providerId } = input;
  const claims = await verifyIdentityToken(input);
  const linkedUser = await ignoreMissingUser(auth.getUserByProviderUid(providerId, claims.sub));
  if (userId && linkedUser?.uid !== userId) {
    throw new AppError('auth/user-mismatch', `idToken does not identify the caller ${userId}`);
  }

  const user = linkedUser ?? (await createLinkedUser(auth, providerId, claims));
  return { customToken: await auth.createCustomToken(user.uid) };
}
