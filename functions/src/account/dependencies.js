import { createRemoteJWKSet } from 'jose';
import { APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID } from '../../../domain/identityProviders.js';
import { readSettings } from '../common/settings.js';
import { createIdentityTokenVerifier } from './identityTokenVerifier.js';
import { createOAuthClient } from './oauthClient.js';

// Settings are read on use, because a secret exists only in the functions that list it.
function readSetting(name) {
  return readSettings([name])[name];
}

function getAppleSettings() {
  return {
    tokenUrl: 'https://appleid.apple.com/auth/token',
    revocationUrl: 'https://appleid.apple.com/auth/revoke',
    clientId: readSetting('APPLE_CLIENT_ID'),
    teamId: readSetting('APPLE_TEAM_ID'),
    keyId: readSetting('APPLE_KEY_ID'),
    privateKey: readSetting('APPLE_PRIVATE_KEY'),
  };
}

function getGoogleSettings() {
  return {
    tokenUrl: 'https://oauth2.googleapis.com/token',
    clientId: readSetting('GOOGLE_CLIENT_ID'),
    clientSecret: readSetting('GOOGLE_CLIENT_SECRET'),
  };
}

export function createAccountDependencies() {
  return {
    oauthClient: createOAuthClient({ getAppleSettings, getGoogleSettings }),
    verifyIdentityToken: createIdentityTokenVerifier({
      [APPLE_PROVIDER_ID]: {
        keySet: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
        getClientId: () => readSetting('APPLE_CLIENT_ID'),
      },
      [GOOGLE_PROVIDER_ID]: {
        keySet: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
        getClientId: () => readSetting('GOOGLE_CLIENT_ID'),
      },
    }),
  };
}
