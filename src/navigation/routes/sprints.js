export const SPRINT_ROUTES = [
  {
    name: 'SprintTracker',
    path: 'sprint/:sprintId?',
    getComponent: () => require('../../screens/sprints/SprintTrackerScreen.js').default,
  },
  {
    name: 'Sprints',
    path: 'sprints',
    getComponent: () => require('../../screens/sprints/SprintsScreen.js').default,
  },
  {
    name: 'SprintEditor',
    path: 'sprints/edit/:sprintId?',
    isDetail: true,
    getComponent: () => require('../../screens/sprints/SprintEditorScreen.js').default,
  },
  {
    name: 'SprintPlanning',
    path: 'sprints/plan/:sprintId',
    isDetail: true,
    getComponent: () => require('../../screens/sprints/SprintPlanningScreen.js').default,
  },
  {
    name: 'Backlog',
    path: 'backlog',
    detailPlaceholder: {
      icon: 'list-outline',
      title: 'No item selected',
      message: 'Choose an item to see its details.',
    },
    getComponent: () => require('../../screens/backlog/BacklogScreen.js').default,
  },
  {
    name: 'BacklogItem',
    path: 'backlog/item/:itemId?',
    isDetail: true,
    listRoute: { name: 'Backlog' },
    getComponent: () => require('../../screens/backlog/BacklogItemScreen.js').default,
  },
];
