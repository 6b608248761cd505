export const WORKSPACE_ROUTES = [
  {
    name: 'Workspace',
    path: 'workspace',
    getComponent: () => require('../../screens/workspace/WorkspaceScreen.js').default,
  },
];
