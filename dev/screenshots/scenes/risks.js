import { pressButtons } from '../../browser.js';
import { listStateScenes } from '../stateScenes.js';

export const RISK_SCENES = [
  { name: 'risks', path: 'risks' },
  ...listStateScenes({ name: 'risks', path: 'risks', collectionName: 'risks' }),
  { name: 'risk-editor', path: 'risks/edit/demo-risk' },
  {
    name: 'risk-editor-delete',
    path: 'risks/edit/demo-risk',
    prepare: pressButtons('Delete risk'),
  },
  { name: 'risk-editor-missing', path: 'risks/edit/unknown', isPhoneOnly: true },
];
