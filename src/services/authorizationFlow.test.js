import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { runAuthorizationFlow } from './authorizationFlow.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, options) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

const callFunction = jest.fn(async () => ({ idToken: 'google-token' }));

/** Runs the flow with a browser that returns the request's state and `responseParams`. */
function runFlow(providerId, responseParams = { code: 'code-1', id_token: 'apple-token' }) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, returnUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return {
      type: 'success',
      url: `${returnUrl}?${new URLSearchParams({ state, ...responseParams })}`,
    };
  });
  const services = { callFunction, functionsUrl: 'https://functions.example.com' };
  return runAuthorizationFlow(services, { providerId, clientId: 'client-1' });
}

function getRequestParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function calculateSha256(text, encoding) {
  return createHash('sha256').update(text).digest(encoding);
}

describe.each(['apple.com', 'google.com'])('%s', (providerId) => {
  test('redirects through the HTTPS function', async () => {
    await runFlow(providerId);

    expect(getRequestParams().redirect_uri).toBe(
      'https://functions.example.com/api-redirectAuthorization',
    );
  });

  test('receives the hash of the nonce that goes to Firebase', async () => {
    const { identity } = await runFlow(providerId);

    expect(getRequestParams().nonce).toBe(calculateSha256(identity.rawNonce, 'hex'));
  });

  test('a response with another state fails', async () => {
    await expect(runFlow(providerId, { state: 'other', code: 'code-1' })).rejects.toMatchObject({
      code: 'platform-sign-in-failed',
    });
  });
});

test('Google’s code is exchanged with the verifier of its PKCE challenge', async () => {
  await runFlow('google.com');

  const [, { codeVerifier }] = callFunction.mock.lastCall;
  expect(getRequestParams().code_challenge).toBe(calculateSha256(codeVerifier, 'base64url'));
});

test('Google’s ID token comes from the server’s exchange', async () => {
  expect((await runFlow('google.com')).identity.idToken).toBe('google-token');
});

test('Apple is asked for a form post that holds the ID token', async () => {
  await runFlow('apple.com');

  expect(getRequestParams()).toMatchObject({
    response_type: 'code id_token',
    response_mode: 'form_post',
  });
});

test('Apple’s first response gives the user’s name', async () => {
  const user = JSON.stringify({ name: { firstName: 'Zoé', lastName: 'van Test' } });

  expect((await runFlow('apple.com', { id_token: 'apple-token', user })).displayName).toBe(
    'Zoé van Test',
  );
});

test.each(['access_denied', 'user_cancelled_authorize'])(
  'the error %s is a cancellation',
  async (error) => {
    expect(await runFlow('apple.com', { error })).toBeNull();
  },
);

test('closing the browser is a cancellation', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });

  expect(await runFlow('google.com')).toBeNull();
});
