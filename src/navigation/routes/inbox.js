export const INBOX_ROUTES = [
  {
    name: 'Inbox',
    path: 'inbox',
    isOutsideProject: true,
    detailPlaceholder: {
      icon: 'file-tray-outline',
      title: 'Nothing selected',
      message: 'Choose a row to open it here.',
    },
    getComponent: () => require('../../screens/inbox/InboxScreen.js').default,
  },
];
