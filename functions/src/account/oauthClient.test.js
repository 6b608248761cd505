import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createOAuthClient } from './oauthClient.js';

const GRANT = { code: 'valid-code', redirectUri: 'https://example.com/redirect' };
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let formsByPath;

const fakeProviderServer = createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  formsByPath[request.url] = form;
  response.writeHead(form.code === 'used-code' ? 400 : 200, { Connection: 'close' });
  response.end(JSON.stringify({ id_token: 'id-token', refresh_token: 'refresh-token' }));
});

function getServerUrl(path) {
  return `http://127.0.0.1:${fakeProviderServer.address().port}${path}`;
}

const oauthClient = createOAuthClient({
  getGoogleSettings: () => ({
    tokenUrl: getServerUrl('/token'),
    clientId: 'google-client',
    clientSecret: 'google-secret',
  }),
  getAppleSettings: () => ({
    tokenUrl: getServerUrl('/token'),
    revocationUrl: getServerUrl('/revoke'),
    clientId: 'apple-client',
    teamId: 'team-id',
    keyId: 'key-id',
    privateKey: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }),
});

beforeAll(() => once(fakeProviderServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(fakeProviderServer.close(), 'close'));
beforeEach(() => {
  formsByPath = {};
});

test('a Google code is exchanged with its PKCE verifier and the client secret', async () => {
  await oauthClient.exchangeGoogleCode({ ...GRANT, codeVerifier: 'verifier' });

  expect(formsByPath['/token']).toEqual({
    grant_type: 'authorization_code',
    code: 'valid-code',
    code_verifier: 'verifier',
    redirect_uri: 'https://example.com/redirect',
    client_id: 'google-client',
    client_secret: 'google-secret',
  });
});

test('a Google exchange returns only the ID token', async () => {
  const result = await oauthClient.exchangeGoogleCode({ ...GRANT, codeVerifier: 'verifier' });

  expect(result).toEqual({ idToken: 'id-token' });
});

test('an Apple grant is revoked through the refresh token that its code yields', async () => {
  await oauthClient.revokeAppleGrant(GRANT);

  expect(formsByPath['/revoke']).toMatchObject({
    client_id: 'apple-client',
    token: 'refresh-token',
    token_type_hint: 'refresh_token',
  });
});

test('Apple’s client secret is a JWT signed with the team’s key', async () => {
  await oauthClient.revokeAppleGrant(GRANT);

  expect(await jwtVerify(formsByPath['/token'].client_secret, appleKeys.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id' },
    payload: { iss: 'team-id', sub: 'apple-client', aud: 'https://appleid.apple.com' },
  });
});

test('a code that the provider rejects fails the sign-in', async () => {
  await expect(oauthClient.revokeAppleGrant({ ...GRANT, code: 'used-code' })).rejects.toMatchObject(
    {
      code: 'platform-sign-in-failed',
    },
  );
});
