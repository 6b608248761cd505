import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

const CHECKLIST_PATH = 'checklists/demo-checklist';
const BUGS_PATH = 'qa?view=bugs';
const BUG_PATH = 'bugs/demo-bug';

function openFirstRow(page) {
  return page.getByRole('button', { name: / · / }).first().click();
}

export const QA_SCENES = [
  { name: 'checklists', path: 'qa' },
  ...listStateScenes({ name: 'checklists', path: 'qa', collectionName: 'checklists' }),
  { name: 'checklist', path: 'qa', prepare: openFirstRow },
  ...listStateScenes({
    name: 'checklist',
    path: CHECKLIST_PATH,
    collectionName: 'checklistItems',
    hasEmptyState: false,
  }),
  { name: 'checklist-stakeholder', path: CHECKLIST_PATH, user: DEMO_USERS.sara, isPhoneOnly: true },
  { name: 'checklist-menu', path: CHECKLIST_PATH, prepare: pressButtons('More actions') },
  {
    name: 'checklist-delete',
    path: CHECKLIST_PATH,
    prepare: pressButtons('More actions', 'Delete checklist'),
  },
  {
    name: 'checklist-duplicate',
    path: CHECKLIST_PATH,
    prepare: pressButtons('More actions', 'Duplicate checklist'),
  },
  { name: 'checklist-new', path: 'checklists/new' },
  { name: 'checklist-editor', path: 'checklists/edit/demo-checklist' },
  {
    name: 'checklist-item-menu',
    path: CHECKLIST_PATH,
    prepare: pressButtons(/^Actions for Total/),
  },
  { name: 'checklist-item-editor', path: 'checklists/items/demo-checklist-item' },
  {
    name: 'checklist-linked-item',
    path: BUG_PATH,
    prepare: pressButtons(/Checklist item$/),
  },

  { name: 'bugs', path: BUGS_PATH },
  ...listStateScenes({ name: 'bugs', path: BUGS_PATH, collectionName: 'bugs' }),
  {
    name: 'bugs-stakeholder',
    path: `${BUGS_PATH}&status=fixed`,
    user: DEMO_USERS.sara,
    isPhoneOnly: true,
  },
  { name: 'bug', path: BUGS_PATH, prepare: openFirstRow },
  ...listStateScenes({ name: 'bug', path: BUG_PATH, collectionName: 'bugs', hasEmptyState: false }),
  { name: 'bug-fixed', path: 'bugs/demo-fixed-bug', isPhoneOnly: true },
  { name: 'bug-menu', path: BUG_PATH, prepare: pressButtons('More actions') },
  {
    name: 'bug-delete',
    path: BUG_PATH,
    prepare: pressButtons('More actions', 'Delete bug'),
  },
  { name: 'bug-editor', path: 'bugs/edit/demo-bug' },
  { name: 'bug-editor-new', path: 'bugs/edit' },
];
