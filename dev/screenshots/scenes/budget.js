import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';
import { touchChart } from '../touchChart.js';

export const BUDGET_SCENES = [
  { name: 'budget', path: 'budget' },
  { name: 'budget-touched', path: 'budget', prepare: touchChart(/^Spend by month/) },
  { name: 'budget-categories', path: 'budget?view=categories', isPhoneOnly: true },
  { name: 'budget-over', path: 'budget?projectId=demo-driver', user: DEMO_USERS.sara },
  { name: 'budget-menu', path: 'budget', prepare: pressButtons('More actions') },
  ...listStateScenes({ name: 'budget', path: 'budget', collectionName: 'spend' }),
  { name: 'spend-editor', path: 'budget/edit/demo-spend' },
  {
    name: 'spend-editor-category',
    path: 'budget/edit/demo-spend',
    prepare: pressButtons(/^Category/),
  },
  {
    name: 'spend-editor-invalid',
    path: 'budget/edit',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
];
