export const MESSAGE_ROUTES = [
  {
    name: 'Conversations',
    path: 'messages',
    isOutsideProject: true,
    getComponent: () => require('../../screens/messages/ConversationsScreen.js').default,
  },
];
