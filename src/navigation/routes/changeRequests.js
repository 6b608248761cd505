export const CHANGE_REQUEST_ROUTES = [
  {
    name: 'ChangeRequests',
    path: 'change-requests',
    detailPlaceholder: {
      icon: 'git-pull-request-outline',
      title: 'No request selected',
      message: 'Choose a request to read and discuss it.',
    },
    getComponent: () => require('../../screens/changeRequests/ChangeRequestsScreen.js').default,
  },
  {
    name: 'ChangeRequest',
    path: 'change-requests/:changeRequestId',
    isDetail: true,
    listRoute: { name: 'ChangeRequests' },
    getComponent: () => require('../../screens/changeRequests/ChangeRequestScreen.js').default,
  },
  {
    name: 'ChangeRequestEditor',
    path: 'change-requests/edit/:changeRequestId?',
    isDetail: true,
    listRoute: { name: 'ChangeRequests' },
    getComponent: () =>
      require('../../screens/changeRequests/ChangeRequestEditorScreen.js').default,
  },
];
