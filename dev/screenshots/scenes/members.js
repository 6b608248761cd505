import { pressButtons } from '../../browser.js';
import { DEMO_USERS, EMPTY_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

const INVITE_ROW_NAME = /uses? left/;
// The job title, because --extreme-content replaces every name.
const MEMBER_ROW_NAME = /Backend engineer/;

// Answers the request in the browser, since a scene must save nothing.
async function createUnsavedInvite(page) {
  await page.route('**/api-createInvite', (route) =>
    route.fulfill({ json: { result: { code: 'K7M2QX9A' } } }),
  );
  await pressButtons('Create invite')(page);
  await page.getByRole('button', { name: 'Share invite' }).waitFor();
}

const MANAGER_SCENES = [
  { name: 'invite', path: 'members', prepare: pressButtons('Invite people') },
  { name: 'invite-ready', path: 'invite', prepare: createUnsavedInvite },
  { name: 'invite-sheet', path: 'members', prepare: pressButtons(INVITE_ROW_NAME) },
  {
    name: 'invite-revoke',
    path: 'members',
    prepare: pressButtons(INVITE_ROW_NAME, 'Revoke invite'),
  },
  { name: 'member-role', path: 'members', prepare: pressButtons(MEMBER_ROW_NAME, 'Change role') },
  {
    name: 'member-remove',
    path: 'members',
    prepare: pressButtons(MEMBER_ROW_NAME, 'Remove from project'),
  },
  {
    name: 'project-settings-delete',
    path: 'projects/settings',
    prepare: pressButtons('Delete project'),
  },
].map((scene) => ({ ...scene, user: DEMO_USERS.ana }));

export const MEMBER_SCENES = [
  { name: 'members', path: 'members' },
  { name: 'members-stakeholder', path: 'members', user: DEMO_USERS.sara, isPhoneOnly: true },
  {
    name: 'members-no-match',
    path: 'members',
    prepare: (page) => page.getByRole('searchbox').fill('Noor'),
    isPhoneOnly: true,
  },
  ...listStateScenes({ name: 'members', path: 'members', collectionName: 'directories' }),
  { name: 'members-leave', path: 'members', prepare: pressButtons('Leave project') },
  { name: 'member-profile', path: 'members', prepare: pressButtons(MEMBER_ROW_NAME) },
  ...listStateScenes({
    name: 'member-profile',
    path: 'members/demo-mina',
    collectionName: '/memberships',
    hasEmptyState: false,
  }),
  {
    name: 'member-profile-own',
    path: 'members',
    user: EMPTY_PROJECT_USER,
    prepare: pressButtons(/\(you\)/),
  },
  { name: 'member-profile-outside-project', path: 'members/demo-mina' },
  { name: 'member-profile-unavailable', path: 'members/demo-omar', isPhoneOnly: true },
  { name: 'project-settings', path: 'projects/settings' },
  ...MANAGER_SCENES,
];
