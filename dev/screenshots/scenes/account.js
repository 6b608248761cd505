import { pressButtons } from '../../browser.js';
import { EMPTY_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

// The scene is offline, so the risk stays in the queue, which the next scene drops.
async function signOutWithUnsentChange(page) {
  await page.getByLabel('Risk', { exact: true }).fill('Unsent risk');
  await pressButtons('Save')(page);
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButtons('Sign out')(page);
}

export const ACCOUNT_SCENES = [
  { name: 'account', path: 'account' },
  ...listStateScenes({
    name: 'account',
    path: 'account',
    collectionName: 'users',
    hasEmptyState: false,
  }),
  { name: 'account-appearance', path: 'account', prepare: pressButtons(/^Appearance/) },
  {
    name: 'account-sign-out',
    path: 'risks/edit',
    isOffline: true,
    prepare: signOutWithUnsentChange,
  },
  { name: 'account-delete', path: 'account', prepare: pressButtons('Delete account') },
  { name: 'profile-editor', path: 'account/profile' },
  { name: 'change-password', path: 'account/password' },
  { name: 'delete-account', path: 'account/delete', user: EMPTY_PROJECT_USER },
  {
    name: 'delete-account-project',
    path: 'account/delete',
    user: EMPTY_PROJECT_USER,
    prepare: pressButtons(/^Loyalty pilot/),
  },
];
