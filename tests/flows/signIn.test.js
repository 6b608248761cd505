import { screen, waitFor } from '@testing-library/react-native';
import { createFakeIdentityProvider } from '../../dev/fakeIdentityProvider.js';
import { buildProfileQuery } from '../../src/services/queries/projects.js';
import { fillField, pressButton, renderApp } from '../support/app.js';
import {
  createTestClient,
  createTestProject,
  createTestUser,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../support/clients.js';
import { runAsEmulatorOwner } from '../support/mockTokenClient.js';
import { waitForDocuments } from '../support/queries.js';
import { submitSignInForm } from '../support/signIn.js';

function renderWithAuthorization(requestAuthorization) {
  const identityProvider = { ...createFakeIdentityProvider(), requestAuthorization };
  renderApp(createTestClient(), { identityProvider });
}

test('a wrong password gets an inline error and the form stays filled', async () => {
  const { email } = await createTestUser();
  renderApp(createTestClient());

  await submitSignInForm(email, 'wrong-password');

  await screen.findByRole('alert', { name: 'That e-mail and password don’t match.' });
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
});

test('a registered e-mail gets an inline error and the sign-up form stays filled', async () => {
  const { email } = await createTestUser();
  renderApp(createTestClient(), { path: 'create-account' });

  await fillField('Name', 'Zoé Test');
  await fillField('E-mail', email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');

  await screen.findByRole('alert', { name: 'An account with this e-mail already exists.' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoé Test');
});

test('an invite link opened while signed out joins its project after sign-in', async () => {
  const { projectId, manager } = await createTestProject();
  const { code } = await manager.callFunction('createInvite', { projectId, role: 'engineer' });
  const { email } = await createTestUser();
  renderApp(createTestClient(), { path: `join/${code.toLowerCase()}` });
  await screen.findByText(/You’ve been invited to a project/);

  await pressButton('Sign in');
  await submitSignInForm(email, TEST_PASSWORD);
  await pressButton('Join project');

  expect(await screen.findByRole('button', { name: 'Checkout, switch project' })).toBeOnTheScreen();
});

test('the platform button creates an account under the provider’s name', async () => {
  const account = { email: createUniqueEmail(), displayName: 'Kai Tanaka' };
  const client = createTestClient();
  renderApp(client, { identityProvider: createFakeIdentityProvider({ account }) });

  await pressButton('Continue with Apple');
  await screen.findByRole('button', { name: 'Create a project' });

  const profileQuery = buildProfileQuery(client.auth.getCurrentUser().id);
  const [profile] = await runAsEmulatorOwner((owner) => waitForDocuments(owner, profileQuery));
  expect(profile.displayName).toBe('Kai Tanaka');
});

test('cancelling the platform sign-in is silent', async () => {
  const requestAuthorization = jest.fn(async () => null);
  renderWithAuthorization(requestAuthorization);

  await pressButton('Continue with Apple');

  await waitFor(() => expect(requestAuthorization).toHaveBeenCalledWith('apple.com'));
  await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a failed platform sign-in gets an inline error', async () => {
  renderWithAuthorization(() => Promise.reject({ code: 'platform-sign-in-failed' }));

  await pressButton('Continue with Apple');

  expect(await screen.findByRole('alert', { name: /didn’t go through/ })).toBeOnTheScreen();
});
