export const WORKSPACE_ROUTES = [
  {
    name: 'Workspace',
    path: 'workspace',
    getComponent: () => require('../../screens/workspace/WorkspaceScreen.js').default,
  },
  {
    name: 'Search',
    path: 'search',
    detailPlaceholder: {
      icon: 'reader-outline',
      title: 'No result selected',
      message: 'Choose a search result to open it here.',
    },
    getComponent: () => require('../../screens/workspace/SearchScreen.js').default,
  },
];
