export const IMPORT_ROUTES = [
  {
    name: 'ImportBacklog',
    path: 'import/backlog',
    isDetail: true,
    getComponent: () => require('../../screens/imports/ImportBacklogScreen.js').default,
  },
  {
    name: 'ImportSpend',
    path: 'import/spend',
    isDetail: true,
    getComponent: () => require('../../screens/imports/ImportSpendScreen.js').default,
  },
];
