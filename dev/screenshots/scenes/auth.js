import { pressButtons } from '../../browser.js';

async function submitWrongPassword(page) {
  await page.getByLabel('E-mail', { exact: true }).fill('ana@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await pressButtons('Sign in')(page);
  await page.getByRole('alert').waitFor();
}

export const AUTH_SCENES = [
  { name: 'sign-in', path: 'sign-in' },
  { name: 'sign-in-error', path: 'sign-in', prepare: submitWrongPassword, isPhoneOnly: true },
  { name: 'create-account', path: 'create-account' },
  {
    name: 'create-account-invalid',
    path: 'create-account',
    prepare: pressButtons('Create account'),
    isPhoneOnly: true,
  },
  { name: 'create-account-invited', path: 'join/K7M2QX9A', isPhoneOnly: true },
  { name: 'forgot-password', path: 'forgot-password' },
  {
    name: 'forgot-password-sent',
    path: 'forgot-password?email=ana@example.com',
    prepare: pressButtons('Send reset link'),
  },
].map((scene) => ({ ...scene, user: null }));
