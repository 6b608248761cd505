export const MESSAGE_ROUTES = [
  {
    name: 'Conversations',
    path: 'messages',
    isOutsideProject: true,
    detailPlaceholder: {
      icon: 'chatbubbles-outline',
      title: 'No conversation selected',
      message: 'Choose one from the list to read and reply.',
    },
    getComponent: () => require('../../screens/messages/ConversationsScreen.js').default,
  },
  {
    name: 'NewMessage',
    path: 'messages/new',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/messages/NewMessageScreen.js').default,
  },
  {
    name: 'NewChannel',
    path: 'messages/new-channel',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/messages/NewChannelScreen.js').default,
  },
  {
    name: 'Conversation',
    path: 'conversation/:conversationId?',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/messages/ConversationScreen.js').default,
  },
  {
    name: 'RenameChannel',
    path: 'conversation/:conversationId/rename',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/messages/RenameChannelScreen.js').default,
  },
  {
    name: 'MessageThread',
    path: 'conversation/:conversationId/thread/:messageId',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/messages/MessageThreadScreen.js').default,
  },
  {
    name: 'ProjectThread',
    path: 'project-thread',
    isDetail: true,
    getComponent: () => require('../../screens/messages/ProjectThreadScreen.js').default,
  },
];
