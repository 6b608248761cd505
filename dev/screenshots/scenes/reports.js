import { pressButtons } from '../../browser.js';
import { DEMO_USERS, EMPTY_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';
import { scrollToText } from './scrollToText.js';

export const REPORT_SCENES = [
  { name: 'forecast', path: 'overview', prepare: pressButtons(/^Likely done/) },
  {
    name: 'forecast-needs-history',
    path: 'overview',
    user: EMPTY_PROJECT_USER,
    prepare: pressButtons(/^Forecast needs/),
    isPhoneOnly: true,
  },
  { name: 'status-report', path: 'report' },
  {
    name: 'status-report-highlights',
    path: 'report',
    prepare: scrollToText('Highlights'),
    isPhoneOnly: true,
  },
  {
    name: 'status-report-lists',
    path: 'report',
    prepare: scrollToText(/^Risks ·/),
    isPhoneOnly: true,
  },
  { name: 'status-report-last-sprint', path: 'report?period=lastSprint', user: DEMO_USERS.sara },
  { name: 'status-report-announce', path: 'report', prepare: pressButtons('Announce') },
  ...listStateScenes({ name: 'status-report', path: 'report', collectionName: 'reportNotes' }),
  { name: 'status-report-note', path: 'report/notes/week/demo-report-note' },
  {
    name: 'status-report-note-delete',
    path: 'report/notes/week/demo-report-note',
    prepare: pressButtons('Delete note'),
    isPhoneOnly: true,
  },
];
