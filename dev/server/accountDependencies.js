import { AppError } from '../../domain/errors.js';

async function rejectProviderRequest() {
  throw new AppError('platform-sign-in-failed', 'the dev entry has no identity provider');
}

/** The Auth emulator accepts the token of dev/fakeIdentityProvider.js, so it needs no fallback. */
export function createDevAccountDependencies() {
  const fakeOAuthClient = {
    exchangeGoogleCode: rejectProviderRequest,
    revokeAppleGrant: async () => {},
  };
  return { oauthClient: fakeOAuthClient, verifyIdentityToken: rejectProviderRequest };
}
