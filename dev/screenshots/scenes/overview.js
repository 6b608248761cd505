import { pressButtons } from '../../browser.js';
import { EMPTY_PROJECT_USER, NO_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

async function openRedProject(page) {
  await pressButtons(/switch project/)(page);
  await page
    .getByRole('radio', { name: /Off track/ })
    .first()
    .click();
}

export const OVERVIEW_SCENES = [
  { name: 'overview', path: 'overview' },
  { name: 'overview-off-track', path: 'overview', prepare: openRedProject },
  { name: 'overview-menu', path: 'overview', prepare: pressButtons('Project menu') },
  ...listStateScenes({
    name: 'overview',
    path: 'overview',
    collectionName: 'summaries',
    hasEmptyState: false,
  }),
  { name: 'overview-empty', path: 'overview', user: EMPTY_PROJECT_USER },
  { name: 'project-picker', path: 'overview', prepare: pressButtons(/switch project/) },
  {
    name: 'project-picker-loading',
    path: 'overview',
    fault: { collectionName: 'summaries', state: 'loading' },
    prepare: pressButtons(/switch project/),
    isPhoneOnly: true,
  },
  { name: 'empty-dashboard', path: 'overview', user: NO_PROJECT_USER },
  { name: 'access-lost', path: 'risks?projectId=unknown', isPhoneOnly: true },
  { name: 'new-project', path: 'projects/new' },
  {
    name: 'new-project-invalid',
    path: 'projects/new',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
  { name: 'new-project-date', path: 'projects/new', prepare: pressButtons(/^Start date/) },
  { name: 'new-project-currency', path: 'projects/new', prepare: pressButtons(/^Currency/) },
  { name: 'new-project-timezone', path: 'projects/new', prepare: pressButtons(/^Time zone/) },
  { name: 'join-project', path: 'join/K7M2QX9A' },
  {
    name: 'join-project-invalid',
    path: 'join',
    prepare: pressButtons('Join project'),
    isPhoneOnly: true,
  },
];
