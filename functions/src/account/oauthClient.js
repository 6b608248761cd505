import { importPKCS8, SignJWT } from 'jose';
import { AppError } from '../../../domain/errors.js';

const REQUEST_TIMEOUT_MS = 10_000;

async function postForm(url, fields) {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new AppError('platform-sign-in-failed', `POST ${url} returned status ${response.status}`);
  }
  return response;
}

async function exchangeCode(tokenUrl, { code, redirectUri }, clientFields) {
  const response = await postForm(tokenUrl, {
    ...clientFields,
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri,
  });
  return response.json();
}

async function signAppleClientSecret({ clientId, teamId, keyId, privateKey }) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

/** Makes the provider requests that need a client secret. A grant is `{ code, redirectUri }`. */
export function createOAuthClient({ getAppleSettings, getGoogleSettings }) {
  async function exchangeGoogleCode({ codeVerifier, ...grant }) {
    const { tokenUrl, clientId, clientSecret } = getGoogleSettings();
    const tokens = await exchangeCode(tokenUrl, grant, {
      client_id: clientId,
      client_secret: clientSecret,
      code_verifier: codeVerifier,
    });
    return { idToken: tokens.id_token };
  }

  async function revokeAppleGrant(grant) {
    const settings = getAppleSettings();
    const clientFields = {
      client_id: settings.clientId,
      client_secret: await signAppleClientSecret(settings),
    };
    const tokens = await exchangeCode(settings.tokenUrl, grant, clientFields);
    await postForm(settings.revocationUrl, {
      ...clientFields,
      token: tokens.refresh_token,
      token_type_hint: 'refresh_token',
    });
  }

  return { exchangeGoogleCode, revokeAppleGrant };
}
