import StateMessage from '../common/StateMessage.js';

const EMPTY_STATES_BY_KIND = {
  announcement: {
    icon: 'megaphone-outline',
    title: 'No announcements yet',
    message: 'An announcement notifies everyone in the project, even with Focus on.',
  },
  channel: {
    icon: 'chatbubbles-outline',
    title: 'No messages yet',
    message: 'Everyone in the project can read this channel.',
  },
  direct: {
    icon: 'chatbubble-outline',
    title: 'No messages yet',
    message: 'Only the two of you can read this conversation.',
  },
  thread: {
    icon: 'chatbubbles-outline',
    title: 'No messages yet',
    message: 'Discuss the project as a whole. Those who take part are notified.',
  },
};

export default function EmptyConversation({ kind }) {
  return <StateMessage {...EMPTY_STATES_BY_KIND[kind]} />;
}
