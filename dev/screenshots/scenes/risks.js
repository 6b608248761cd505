import { pressButtons } from '../../browser.js';
import { listStateScenes } from '../stateScenes.js';

export const RISK_SCENES = [
  { name: 'risks', path: 'risks' },
  { name: 'risks-closed', path: 'risks?filter=closed', isPhoneOnly: true },
  ...listStateScenes({ name: 'risks', path: 'risks', collectionName: 'risks' }),
  { name: 'risk-editor', path: 'risks/edit/demo-risk' },
  {
    name: 'risk-editor-delete',
    path: 'risks/edit/demo-risk',
    prepare: pressButtons('Delete risk'),
  },
  {
    name: 'risk-editor-invalid',
    path: 'risks/edit',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
  { name: 'risk-editor-missing', path: 'risks/edit/unknown', isPhoneOnly: true },
];
