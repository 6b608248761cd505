export const PROJECT_ROUTES = [
  {
    name: 'Overview',
    path: 'overview',
    getComponent: () => require('../../screens/overview/OverviewScreen.js').default,
  },
  {
    name: 'NewProject',
    path: 'projects/new',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/projects/NewProjectScreen.js').default,
  },
  {
    name: 'ProjectSettings',
    path: 'projects/settings',
    isDetail: true,
    getComponent: () => require('../../screens/projects/ProjectSettingsScreen.js').default,
  },
  {
    name: 'JoinProject',
    path: 'join/:code?',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/projects/JoinProjectScreen.js').default,
  },
];
