import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';
import { touchChart } from '../touchChart.js';
import { scrollToText } from './scrollToText.js';

const SPEND_PATH = 'budget/edit/demo-spend';

// The list mounts a row only once it is near the viewport.
async function scrollToEntries(page) {
  await scrollToText('Accessibility audit')(page);
  await scrollToText('Outage credit')(page);
}

async function chooseNewCategory(page) {
  await pressButtons(/^Category/)(page);
  await page.getByRole('radio', { name: 'New category…' }).click();
}

export const BUDGET_SCENES = [
  { name: 'budget', path: 'budget' },
  { name: 'budget-touched', path: 'budget', prepare: touchChart(/^Spend by month/) },
  { name: 'budget-categories', path: 'budget?view=categories', isPhoneOnly: true },
  { name: 'budget-entries', path: 'budget', prepare: scrollToEntries, isPhoneOnly: true },
  { name: 'budget-over', path: 'budget?projectId=demo-driver', user: DEMO_USERS.sara },
  { name: 'budget-menu', path: 'budget', prepare: pressButtons('More actions') },
  ...listStateScenes({ name: 'budget', path: 'budget', collectionName: 'spend' }),
  { name: 'spend-editor', path: SPEND_PATH },
  { name: 'spend-editor-category', path: SPEND_PATH, prepare: pressButtons(/^Category/) },
  {
    name: 'spend-editor-new-category',
    path: SPEND_PATH,
    prepare: chooseNewCategory,
    isPhoneOnly: true,
  },
  {
    name: 'spend-editor-date',
    path: SPEND_PATH,
    prepare: pressButtons(/^Date/),
    isPhoneOnly: true,
  },
  {
    name: 'spend-editor-delete',
    path: SPEND_PATH,
    prepare: pressButtons('Delete spend'),
    isPhoneOnly: true,
  },
  {
    name: 'spend-editor-invalid',
    path: 'budget/edit',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
];
