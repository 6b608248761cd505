export const INBOX_ROUTES = [
  {
    name: 'Inbox',
    path: 'inbox',
    isOutsideProject: true,
    getComponent: () => require('../../screens/inbox/InboxScreen.js').default,
  },
];
