export const TIMELINE_ROUTES = [
  {
    name: 'Timeline',
    path: 'timeline',
    getComponent: () => require('../../screens/timeline/TimelineScreen.js').default,
  },
  {
    name: 'MilestoneEditor',
    path: 'timeline/edit/:milestoneId?',
    isDetail: true,
    getComponent: () => require('../../screens/timeline/MilestoneEditorScreen.js').default,
  },
];
