import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressDialogButton } from './app.js';

export async function submitSignInForm(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function waitForSignInScreen() {
  return screen.findByRole('heading', { name: 'Sign in to Milepost' });
}

export async function confirmAccountDeletion() {
  await pressButton('Delete account');
  await pressDialogButton('Delete account');
}
