import { pressButtons } from '../../browser.js';
import { listStateScenes } from '../stateScenes.js';

export const WORKSPACE_SCENES = [
  { name: 'workspace', path: 'workspace' },
  { name: 'workspace-project-picker', path: 'workspace', prepare: pressButtons(/switch project/) },
  ...listStateScenes({ name: 'workspace', path: 'workspace', collectionName: 'summaries' }),
  { name: 'search', path: 'search' },
  { name: 'search-results', path: 'search?query=card' },
  { name: 'search-no-matches', path: 'search?query=zeppelin', isPhoneOnly: true },
  ...listStateScenes({
    name: 'search',
    path: 'search?query=card',
    collectionName: 'backlogItems',
    hasEmptyState: false,
  }),
];
