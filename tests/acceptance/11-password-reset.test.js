import { screen } from '@testing-library/react-native';
import { AUTH_EMULATOR_API_URL } from '../../dev/emulatorConfig.js';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createTestClient, createTestUser } from '../support/clients.js';
import { submitSignInForm } from '../support/signIn.js';

// The Auth emulator lists the e-mails that it would have sent.
async function fetchResetLink(recipientEmail) {
  const { oobCodes } = await (await fetch(`${AUTH_EMULATOR_API_URL}/oobCodes`)).json();
  return oobCodes.find(
    ({ email, requestType }) => email === recipientEmail && requestType === 'PASSWORD_RESET',
  ).oobLink;
}

test('the password chosen through the reset e-mail signs in', async () => {
  const { email } = await createTestUser();
  renderApp(createTestClient());

  await fillField('E-mail', email);
  await pressButton('Forgot password');
  await pressButton('Send reset link');
  await screen.findByRole('heading', { name: 'Check your inbox' });
  await fetch(`${await fetchResetLink(email)}&newPassword=new-password-8`);
  await pressButton('Back to sign in');
  await submitSignInForm(email, 'new-password-8');

  expect(await screen.findByRole('button', { name: 'Create a project' })).toBeOnTheScreen();
});
