import { Platform } from 'react-native';
import { APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID } from '../domain/identityProviders.js';

const DEMO_PLATFORM_ACCOUNT = { email: 'kai@example.com', displayName: 'Kai Tanaka' };

/** Authorizes one account without a browser. Only the Auth emulator accepts its unsigned token. */
export function createFakeIdentityProvider({ account = DEMO_PLATFORM_ACCOUNT } = {}) {
  const { email, displayName } = account;

  return {
    platformProviderId: Platform.OS === 'android' ? GOOGLE_PROVIDER_ID : APPLE_PROVIDER_ID,
    requestAuthorization: async (providerId) => ({
      identity: {
        providerId,
        idToken: JSON.stringify({ sub: email, email, email_verified: true }),
        rawNonce: 'fake-nonce',
      },
      grant: { code: 'fake-code', redirectUri: 'https://example.com/redirect' },
      displayName,
    }),
  };
}
