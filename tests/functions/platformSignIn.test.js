import { randomUUID } from 'node:crypto';
import { getFunctionsUrl } from '../../dev/emulatorConfig.js';
import { FUNCTION_DEFINITIONS } from '../../functions/src/definitions.js';
import { runCallable } from '../../functions/src/runCallable.js';
import {
  reauthenticateWithProvider,
  signInWithPlatformAccount,
} from '../../src/services/platformSignIn.js';
import { createProfile } from '../../src/services/profile.js';
import { createTestClient, createTestUser, createUniqueEmail } from '../support/clients.js';
import { createIdentity, verifyIdentityToken } from '../support/identityTokens.js';
import { driver, fetchStoredFields } from '../support/serverTeam.js';

const REDIRECT_URL = `${getFunctionsUrl()}/api-redirectAuthorization`;

/** Returns the app's services, where Auth cannot exchange `identity` and the server can verify it. */
function createFallbackServices(identity, { auth, database } = createTestClient()) {
  const rejectExchange = () => Promise.reject({ code: 'auth/invalid-credential' });

  function callFunction(name, data) {
    const user = auth.getCurrentUser();
    const dependencies = { ...driver.dependencies, verifyIdentityToken };
    return runCallable(FUNCTION_DEFINITIONS[name], dependencies, {
      auth: user && { uid: user.id },
      data,
    });
  }

  return {
    auth: {
      ...auth,
      signInWithIdentity: rejectExchange,
      reauthenticateWithIdentity: rejectExchange,
    },
    identityProvider: {
      requestAuthorization: async () => ({ identity, grant: { code: 'fresh-code' } }),
    },
    database,
    callFunction,
  };
}

async function signInThroughFallback(identity) {
  const services = createFallbackServices(identity);
  await signInWithPlatformAccount(services);
  return { ...services, userId: services.auth.getCurrentUser().id };
}

async function signInDirectly(identity) {
  const client = createTestClient();
  await client.auth.signInWithIdentity(identity);
  return { ...client, userId: client.auth.getCurrentUser().id };
}

describe('the custom token fallback', () => {
  test.each(['apple.com', 'google.com'])(
    'signs in the user that a direct %s sign-in created',
    async (providerId) => {
      const identity = await createIdentity(providerId);
      const { userId } = await signInDirectly(identity);

      expect((await signInThroughFallback(identity)).userId).toBe(userId);
    },
  );

  test('creates a user that a later direct sign-in finds', async () => {
    const identity = await createIdentity('google.com');
    const { userId } = await signInThroughFallback(identity);

    expect((await signInDirectly(identity)).userId).toBe(userId);
  });

  test('creates a user whose profile takes the provider’s name and address', async () => {
    const email = createUniqueEmail();
    const claims = { name: 'Kai Tanaka', email, email_verified: true };
    const services = await signInThroughFallback(await createIdentity('google.com', claims));

    await createProfile({ ...services, timezone: 'UTC' });

    expect(await fetchStoredFields(`users/${services.userId}`)).toMatchObject({
      displayName: 'Kai Tanaka',
      email,
    });
  });

  test.each([
    ['gmail.com', true],
    ['example.com', false],
  ])('a Google address at %s gets emailVerified %s', async (domain, expectedValue) => {
    const claims = { email: `${randomUUID()}@${domain}`, email_verified: true };

    const { userId } = await signInThroughFallback(await createIdentity('google.com', claims));

    expect((await driver.dependencies.auth.getUser(userId)).emailVerified).toBe(expectedValue);
  });

  test('never merges with an account that has the same e-mail', async () => {
    const { email } = await createTestUser();
    const identity = await createIdentity('apple.com', { email, email_verified: 'true' });

    await expect(signInThroughFallback(identity)).rejects.toMatchObject({
      code: 'auth/account-exists-with-different-credential',
    });
  });

  test('rejects a token issued to another app', async () => {
    const identity = await createIdentity('apple.com', { aud: 'other-client' });

    await expect(signInThroughFallback(identity)).rejects.toMatchObject({
      code: 'platform-sign-in-failed',
    });
  });

  test('reauthenticates the signed-in user', async () => {
    const identity = await createIdentity('apple.com');
    const services = createFallbackServices(identity, await signInDirectly(identity));

    expect(await reauthenticateWithProvider(services, 'apple.com')).toEqual({ code: 'fresh-code' });
  });

  test('does not reauthenticate with another person’s token', async () => {
    const client = await signInDirectly(await createIdentity('apple.com'));
    const services = createFallbackServices(await createIdentity('apple.com'), client);

    await expect(reauthenticateWithProvider(services, 'apple.com')).rejects.toMatchObject({
      code: 'auth/user-mismatch',
    });
  });
});

describe('redirectAuthorization', () => {
  async function fetchLocation(queryString, options) {
    const response = await fetch(`${REDIRECT_URL}?${queryString}`, {
      redirect: 'manual',
      ...options,
    });
    return response.headers.get('Location');
  }

  test('forwards Google’s query string to the app', async () => {
    expect(await fetchLocation('state=abc&code=4%2F0A')).toBe(
      'milepost://oauth?state=abc&code=4%2F0A',
    );
  });

  test('forwards Apple’s form post to the app', async () => {
    const body = new URLSearchParams({ state: 'abc', code: 'xyz', id_token: 'a.b.c' });

    expect(await fetchLocation('', { method: 'POST', body })).toBe(
      'milepost://oauth?state=abc&code=xyz&id_token=a.b.c',
    );
  });

  test('no parameter changes the destination', async () => {
    expect(await fetchLocation('redirect_uri=https://example.com&state=//example.com')).toBe(
      'milepost://oauth?state=%2F%2Fexample.com',
    );
  });
});
