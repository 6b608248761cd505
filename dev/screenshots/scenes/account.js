import { APPLE_PROVIDER_ID } from '../../../domain/identityProviders.js';
import { MEMBER_DIRECTORY_ID } from '../../../domain/memberDirectory.js';
import { closeFirebase, pressButtons } from '../../browser.js';
import { DEMO_USERS, EMPTY_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

const SOLE_MANAGER_TEAM = Object.fromEntries(
  [DEMO_USERS.ana, DEMO_USERS.jonas, DEMO_USERS.mina, DEMO_USERS.sara].map((user) => [
    user.id,
    user,
  ]),
);

// The scene is offline, so the risk stays in the queue, which the next scene drops.
async function signOutWithUnsentChange(page) {
  await page.getByLabel('Risk', { exact: true }).fill('Unsent risk');
  await pressButtons('Save')(page);
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButtons('Sign out')(page);
}

// The image is not square, so the picker has to crop it.
async function choosePhoto(page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons('Add photo')(page),
  ]);
  await fileChooser.setFiles('dev/demo/mockups/cart.webp');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

// Auth looks the account up at each start. Only that response changes, not the stored account.
async function reloadAsAppleAccount(page) {
  await page.route(/accounts:lookup/, async (route) => {
    const response = await route.fetch();
    const [user] = (await response.json()).users;
    const providerUserInfo = [{ providerId: APPLE_PROVIDER_ID }];
    await route.fulfill({ response, json: { users: [{ ...user, providerUserInfo }] } });
  });
  await closeFirebase(page);
  await page.reload();
  await page.getByText('Apple will ask you to sign in').waitFor();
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
    user: DEMO_USERS.ana,
    isOffline: true,
    prepare: signOutWithUnsentChange,
  },
  { name: 'account-delete', path: 'account', prepare: pressButtons('Delete account') },
  { name: 'profile-editor', path: 'account/profile' },
  ...listStateScenes({
    name: 'profile-editor',
    path: 'account/profile',
    collectionName: 'users',
    hasEmptyState: false,
  }),
  {
    name: 'profile-editor-photo',
    path: 'account/profile',
    prepare: choosePhoto,
    isPhoneOnly: true,
  },
  { name: 'change-password', path: 'account/password' },
  { name: 'delete-account', path: 'account/delete', user: EMPTY_PROJECT_USER },
  ...listStateScenes({
    name: 'delete-account',
    path: 'account/delete',
    collectionName: 'memberships',
    hasEmptyState: false,
  }),
  {
    name: 'delete-account-transfer',
    path: 'account/delete',
    user: DEMO_USERS.ana,
    fieldOverrides: { [MEMBER_DIRECTORY_ID]: { people: SOLE_MANAGER_TEAM } },
    prepare: pressButtons(/: Transfer or delete$/),
  },
  {
    name: 'delete-account-provider',
    path: 'account/delete',
    // A copy gets its own browser context, so Auth persists the provider for no other scene.
    user: { ...EMPTY_PROJECT_USER },
    prepare: reloadAsAppleAccount,
    isPhoneOnly: true,
  },
  {
    name: 'account-being-deleted',
    path: 'account',
    fault: { collectionName: 'users', state: 'error', errorCode: 'permission-denied' },
    isPhoneOnly: true,
  },
];
