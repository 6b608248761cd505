import { addCalendarDays, getCalendarDate } from '../../../domain/calendar.js';
import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';
import { touchChart } from '../touchChart.js';
import { scrollToText } from './scrollToText.js';

const ITEM_PATH = 'backlog/item/demo-item';
const PLANNING_PATH = 'sprints/plan/demo-sprint-8';
const PAST_END_DATE = addCalendarDays(getCalendarDate(new Date(), 'UTC'), -2);

// The list mounts a row only once it is near the viewport.
async function scrollToItems(page) {
  await scrollToText(/^This sprint/)(page);
  await scrollToText('CHK-39')(page);
}

function openFirstEstimate(page) {
  return page
    .getByRole('button', { name: /^Estimate / })
    .first()
    .click();
}

const BACKLOG_SCENES = [
  { name: 'backlog', path: 'backlog' },
  { name: 'backlog-menu', path: 'backlog', prepare: pressButtons('More actions') },
  {
    name: 'backlog-no-matches',
    path: 'backlog?projectId=demo-help&filter=blocked',
    isPhoneOnly: true,
  },
  ...listStateScenes({ name: 'backlog', path: 'backlog', collectionName: 'backlogItems' }),
  { name: 'backlog-item', path: 'backlog?filter=doing', prepare: pressButtons(/, CHK-37, /) },
  { name: 'backlog-item-assignee', path: ITEM_PATH, prepare: pressButtons(/^Assignee/) },
  { name: 'backlog-item-sprint', path: ITEM_PATH, prepare: pressButtons(/^Sprint:/) },
  { name: 'backlog-item-delete', path: ITEM_PATH, prepare: pressButtons('Delete item') },
  {
    name: 'backlog-item-invalid',
    path: 'backlog/item',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
  {
    name: 'backlog-item-from-bug',
    path: ITEM_PATH,
    fieldOverrides: { 'demo-item': { sourceBugId: 'demo-bug' } },
    isPhoneOnly: true,
  },
  ...listStateScenes({
    name: 'backlog-item',
    path: ITEM_PATH,
    collectionName: 'backlogItems',
    hasEmptyState: false,
  }),
  { name: 'backlog-item-stakeholder', path: ITEM_PATH, user: DEMO_USERS.sara },
];

export const SPRINT_SCENES = [
  { name: 'sprint', path: 'sprint' },
  { name: 'sprint-touched', path: 'sprint', prepare: touchChart(/^Burndown/) },
  { name: 'sprint-velocity', path: 'sprint?view=velocity', isPhoneOnly: true },
  { name: 'sprint-items', path: 'sprint', prepare: scrollToItems, isPhoneOnly: true },
  {
    name: 'sprint-overdue',
    path: 'sprint',
    fieldOverrides: { 'demo-sprint-7': { endDate: PAST_END_DATE } },
    isPhoneOnly: true,
  },
  { name: 'sprint-menu', path: 'sprint', prepare: pressButtons('More actions') },
  { name: 'sprint-close', path: 'sprint', prepare: pressButtons('More actions', 'Close sprint') },
  { name: 'sprint-closed', path: 'sprint/demo-sprint-6' },
  { name: 'sprint-planned', path: 'sprint/demo-sprint-8' },
  {
    name: 'sprint-start',
    path: 'sprint?projectId=demo-help',
    prepare: pressButtons('Start sprint'),
  },
  { name: 'sprint-stakeholder', path: 'sprint', user: DEMO_USERS.sara, isPhoneOnly: true },
  ...listStateScenes({ name: 'sprint', path: 'sprint', collectionName: 'sprints' }),
  { name: 'sprint-planning', path: PLANNING_PATH },
  ...listStateScenes({
    name: 'sprint-planning',
    path: PLANNING_PATH,
    collectionName: 'backlogItems',
    hasEmptyState: false,
  }),
  { name: 'sprint-estimate', path: PLANNING_PATH, prepare: openFirstEstimate },
  { name: 'sprint-new', path: 'sprints/edit' },
  { name: 'sprint-editor', path: 'sprints/edit/demo-sprint-7' },
  {
    name: 'sprint-delete',
    path: 'sprints/edit/demo-sprint-8',
    prepare: pressButtons('Delete sprint'),
  },
  { name: 'sprints', path: 'sprints' },
  ...listStateScenes({ name: 'sprints', path: 'sprints', collectionName: 'sprints' }),
  ...BACKLOG_SCENES,
];
