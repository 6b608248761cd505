import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

export const TIMELINE_SCENES = [
  { name: 'timeline', path: 'timeline' },
  { name: 'timeline-overdue', path: 'timeline?projectId=demo-driver', user: DEMO_USERS.sara },
  ...listStateScenes({ name: 'timeline', path: 'timeline', collectionName: 'milestones' }),
  { name: 'milestone-editor', path: 'timeline/edit/demo-milestone' },
  {
    name: 'milestone-editor-delete',
    path: 'timeline/edit/demo-milestone',
    prepare: pressButtons('Delete milestone'),
    isPhoneOnly: true,
  },
  {
    name: 'milestone-editor-invalid',
    path: 'timeline/edit',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
];
