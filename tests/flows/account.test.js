import { screen, waitFor } from '@testing-library/react-native';
import { createFakeIdentityProvider } from '../../dev/fakeIdentityProvider.js';
import { buildProfileQuery } from '../../src/services/queries/projects.js';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  restartApp,
} from '../support/app.js';
import {
  createTestClient,
  createTestMember,
  createTestProject,
  createTestUser,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../support/clients.js';
import { createFakeDataUrl } from '../support/fakeImagePicker.js';
import { fetchRecords, waitForDocuments } from '../support/queries.js';
import { confirmAccountDeletion, waitForSignInScreen } from '../support/signIn.js';

async function submitPasswordChange(currentPassword) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'new-password-8');
  await pressButton('Save');
}

test('an edited profile is saved with its photo', async () => {
  const user = await createTestUser();
  renderApp(user, { path: 'account/profile' });

  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await fillField('Title', 'Designer');
  await pressButton('Save');

  const [profile] = await waitForDocuments(
    user,
    buildProfileQuery(user.userId),
    ([{ jobTitle }]) => jobTitle,
  );
  expect(profile).toMatchObject({
    jobTitle: 'Designer',
    avatarUrl: createFakeDataUrl('avatarUrl'),
  });
});

test('the chosen appearance survives a restart', async () => {
  const services = renderApp(await createTestUser(), { path: 'account' });
  await pressButton('Appearance');
  await pressControl('radio', 'Dark');

  await restartApp(services, { path: 'account' });

  expect(await screen.findByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/);
});

test('a changed password signs in', async () => {
  const user = await createTestUser();
  renderApp(user, { path: 'account' });

  await submitPasswordChange(TEST_PASSWORD);

  await screen.findByText('Password changed');
  const { auth } = createTestClient();
  await auth.signIn({ email: user.email, password: 'new-password-8' });
  expect(auth.getCurrentUser().id).toBe(user.userId);
});

test('a wrong current password gets a field error', async () => {
  renderApp(await createTestUser(), { path: 'account' });

  await submitPasswordChange('wrong-password');

  expect(
    await screen.findByRole('alert', { name: 'That isn’t your current password.' }),
  ).toBeOnTheScreen();
});

test('signing out warns of an unsent change, then clears it from the device', async () => {
  const { manager } = await createTestProject();
  const { device, storage } = renderApp(manager, { path: 'risks/edit' });
  await fillField('Risk', 'Unsent risk');
  device.setIsOnline(false);
  await pressButton('Save');

  await openTab('Account');
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: '1 change hasn’t been sent' });
  await pressDialogButton('Sign out anyway');

  await waitForSignInScreen();
  await waitFor(() => expect(JSON.stringify([...storage.rows])).not.toContain('Unsent risk'));
});

test('a sole manager transfers a project inside the deletion flow', async () => {
  const project = await createTestProject();
  const engineer = await createTestMember(project, 'engineer', 'Jonas Lind');
  renderApp(project.manager, { path: 'account' });

  await confirmAccountDeletion();
  await pressButton('Checkout: Transfer or delete');
  await pressControl('radio', 'Transfer to Jonas Lind');
  await fillField('Current password', TEST_PASSWORD);
  await pressButton('Delete my account');

  await waitForSignInScreen();
  expect(await fetchRecords(engineer, project.projectId, 'memberships')).toMatchObject([
    { displayName: 'Jonas Lind', role: 'manager' },
  ]);
});

test('a deleted Apple account leaves nothing on the device', async () => {
  const account = { email: createUniqueEmail(), displayName: 'Kai Tanaka' };
  const identityProvider = createFakeIdentityProvider({ account });
  const { auth, storage } = renderApp(createTestClient(), { path: 'account', identityProvider });
  await pressButton('Continue with Apple');
  await screen.findByText('Kai Tanaka');
  const userPattern = new RegExp(`${auth.getCurrentUser().id}|${account.email}|Kai Tanaka`);

  await confirmAccountDeletion();
  await pressButton('Delete my account');

  await waitForSignInScreen();
  await waitFor(() => expect(JSON.stringify([...storage.rows])).not.toMatch(userPattern));
});
