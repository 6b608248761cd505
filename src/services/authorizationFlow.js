import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppError } from '../../domain/errors.js';
import {
  APPLE_PROVIDER_ID,
  AUTHORIZATION_RETURN_URL,
  GOOGLE_PROVIDER_ID,
} from '../../domain/identityProviders.js';

const REQUEST_OPTIONS_BY_PROVIDER_ID = {
  [APPLE_PROVIDER_ID]: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    scopes: ['name', 'email'],
    usePKCE: false,
    extraParams: { response_mode: 'form_post' },
  },
  [GOOGLE_PROVIDER_ID]: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'code',
    scopes: ['openid', 'email', 'profile'],
    usePKCE: true,
    extraParams: { prompt: 'select_account' },
  },
};

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Resolves with the parameters of the provider's response, or with null if the user cancels. */
async function promptUser(request, authorizationEndpoint) {
  // promptAsync would wait for the HTTPS redirect URI, and not for the app's own scheme.
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const browserResult = await openAuthSessionAsync(authorizationUrl, AUTHORIZATION_RETURN_URL);
  if (browserResult.type !== 'success') return null;

  const { params, error } = request.parseReturnUrl(browserResult.url);
  if (CANCELLATION_ERRORS.includes(params.error)) return null;
  if (error) throw new AppError('platform-sign-in-failed', `authorization failed: ${error.code}`);
  return params;
}

// Apple sends the name only with the first authorization, and outside the ID token.
function parseAppleName(userJson = '{}') {
  const { firstName, lastName } = JSON.parse(userJson).name ?? {};
  return [firstName, lastName].filter(Boolean).join(' ');
}

/** Resolves with `{ identity, grant, displayName }`, or with null if the user cancels. */
export async function runAuthorizationFlow(
  { callFunction, functionsUrl },
  { providerId, clientId },
) {
  const { authorizationEndpoint, ...options } = REQUEST_OPTIONS_BY_PROVIDER_ID[providerId];
  const redirectUri = `${functionsUrl}/api-redirectAuthorization`;
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    ...options,
    clientId,
    redirectUri,
    state: randomUUID(),
    extraParams: { ...options.extraParams, nonce },
  });

  const params = await promptUser(request, authorizationEndpoint);
  if (!params) return null;

  const grant = { code: params.code, redirectUri };
  // Google's token endpoint requires the client secret, which only the server holds.
  const { idToken } =
    providerId === GOOGLE_PROVIDER_ID
      ? await callFunction('exchangeGoogleCode', { ...grant, codeVerifier: request.codeVerifier })
      : { idToken: params.id_token };
  return {
    identity: { providerId, idToken, rawNonce },
    grant,
    displayName: parseAppleName(params.user),
  };
}
