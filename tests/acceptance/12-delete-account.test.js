import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createTestProject, TEST_PASSWORD } from '../support/clients.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import {
  confirmAccountDeletion,
  submitSignInForm,
  waitForSignInScreen,
} from '../support/signIn.js';

test('the old credentials of a project’s deleted creator no longer sign in', async () => {
  const { manager } = await createTestProject();
  renderApp(manager, { path: 'account' });

  await confirmAccountDeletion();
  await screen.findByText('Has no other member, so it is deleted with your account.');
  await fillField('Current password', TEST_PASSWORD);
  await pressButton('Delete my account');
  await waitForSignInScreen();
  await submitSignInForm(manager.email, TEST_PASSWORD);

  expect(
    await screen.findByRole('alert', { name: 'That e-mail and password don’t match.' }),
  ).toBeOnTheScreen();
});

test('a deleted account’s message shows "Deleted user"', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  await postMessage(engineer, conversationId, 'Cards are on staging');
  renderApp(engineer, { path: 'account' });

  await confirmAccountDeletion();
  await waitForSignInScreen();
  await screen.unmountAsync();
  renderApp(manager, { path: `conversation/${conversationId}` });

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  expect(screen.getByText('Cards are on staging')).toBeOnTheScreen();
});
