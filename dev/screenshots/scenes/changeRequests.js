import { MEMBER_DIRECTORY_ID } from '../../../domain/memberDirectory.js';
import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';
import { scrollToText } from './scrollToText.js';

const { ana, mina, sara } = DEMO_USERS;
const path = 'change-requests/demo-change-request';
const EDITOR_PATH = 'change-requests/edit/demo-change-request';

export const CHANGE_REQUEST_SCENES = [
  { name: 'change-requests', path: 'change-requests' },
  ...listStateScenes({
    name: 'change-requests',
    path: 'change-requests',
    collectionName: 'changeRequests',
  }),
  { name: 'change-requests-approved', path: 'change-requests?status=approved', isPhoneOnly: true },
  {
    name: 'change-requests-withdrawn',
    path: 'change-requests?status=withdrawn',
    isPhoneOnly: true,
  },
  { name: 'change-request', path: 'change-requests', prepare: pressButtons(/\+5 days/) },
  ...listStateScenes({
    name: 'change-request',
    path,
    collectionName: 'changeRequests',
    hasEmptyState: false,
  }),
  { name: 'change-request-approve', path, prepare: pressButtons('Approve') },
  { name: 'change-request-reject', path, prepare: pressButtons('Reject') },
  { name: 'change-request-stakeholder', path, user: sara, isPhoneOnly: true },
  { name: 'change-request-menu', path, user: mina, prepare: pressButtons('More actions') },
  {
    name: 'change-request-share',
    path,
    prepare: pressButtons('More actions', 'Share to a channel'),
  },
  {
    name: 'change-request-withdraw',
    path,
    user: mina,
    prepare: pressButtons('More actions', 'Withdraw request'),
  },
  { name: 'change-request-own', path: `${path}-own`, isPhoneOnly: true },
  {
    name: 'change-request-sole-manager',
    path: `${path}-own`,
    fieldOverrides: { [MEMBER_DIRECTORY_ID]: { people: { [ana.id]: ana, [mina.id]: mina } } },
    prepare: scrollToText('Needs another manager'),
    isPhoneOnly: true,
  },
  { name: 'change-request-approved', path: `${path}-approved` },
  { name: 'change-request-missing', path: 'change-requests/unknown', isPhoneOnly: true },
  { name: 'change-request-new', path: 'change-requests/edit' },
  { name: 'change-request-editor', path: EDITOR_PATH, user: mina },
  { name: 'change-request-editor-locked', path: EDITOR_PATH, isPhoneOnly: true },
  ...listStateScenes({
    name: 'change-request-editor',
    path: EDITOR_PATH,
    collectionName: 'changeRequests',
    hasEmptyState: false,
  }).map((scene) => ({ ...scene, user: mina })),
];
