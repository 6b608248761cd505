// These reject the account itself, so the fallback would not succeed either.
const ACCOUNT_ERROR_CODES = [
  'auth/account-exists-with-different-credential',
  'auth/user-disabled',
  'auth/user-mismatch',
];

/** Runs `exchangeToken`. If Auth cannot complete it, the server verifies `identity` instead. */
async function exchangeWithFallback({ auth, callFunction }, identity, exchangeToken) {
  try {
    await exchangeToken();
  } catch (error) {
    if (ACCOUNT_ERROR_CODES.includes(error.code)) throw error;
    const { customToken } = await callFunction('createSignInToken', identity);
    await auth.signInWithCustomToken(customToken);
  }
}

/** Signs in with the phone platform's account. Does nothing if the user cancels. */
export async function signInWithPlatformAccount(services) {
  const { auth, identityProvider } = services;
  const authorization = await identityProvider.requestAuthorization(
    identityProvider.platformProviderId,
  );
  if (!authorization) return;

  const { identity, displayName } = authorization;
  await exchangeWithFallback(services, identity, () =>
    auth.signInWithIdentity(identity, displayName),
  );
}

/** Renews the current sign-in. Resolves with the provider's grant, or null if the user cancels. */
export async function reauthenticateWithProvider(services, providerId) {
  const { auth, identityProvider } = services;
  const authorization = await identityProvider.requestAuthorization(providerId);
  if (!authorization) return null;

  const { identity, grant } = authorization;
  await exchangeWithFallback(services, identity, () => auth.reauthenticateWithIdentity(identity));
  return grant;
}
