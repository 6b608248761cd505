import { groupConversations } from './conversationSections.js';

const CHANNEL = { id: 'general', kind: 'channel', lastActivityAt: 1 };
const THREAD = { id: 'comments', kind: 'thread', lastActivityAt: 1 };

/** Returns `section/id` for each item. */
function listItems(conversations, unreadCounts = [], filter) {
  return Object.entries(groupConversations(conversations, unreadCounts, filter)).flatMap(
    ([key, items]) => items.map(({ id }) => `${key}/${id}`),
  );
}

test('the most recently active conversation comes first', () => {
  expect(listItems([CHANNEL, { ...CHANNEL, id: 'design', lastActivityAt: 2 }])).toEqual([
    'channel/design',
    'channel/general',
  ]);
});

test('a conversation with no document comes before an active one', () => {
  const conversations = [
    { id: 'stored', kind: 'direct', lastActivityAt: 2 },
    { id: 'local', kind: 'direct' },
  ];

  expect(listItems(conversations)).toEqual(['direct/local', 'direct/stored']);
});

test('a read thread is not listed', () => {
  expect(listItems([THREAD])).toEqual([]);
});

test('an unread thread is listed', () => {
  expect(listItems([THREAD], [{ conversationId: 'comments' }])).toEqual(['thread/comments']);
});

test('a message with unread replies is listed as a thread', () => {
  const unreadCount = { id: 'general~m1', conversationId: 'general', threadMessageId: 'm1' };

  expect(listItems([CHANNEL], [unreadCount])).toEqual(['channel/general', 'thread/general~m1']);
});

test('an archived channel is listed apart', () => {
  expect(listItems([{ ...CHANNEL, isArchived: true }])).toEqual(['archived/general']);
});

test('an archived channel stays among the channels while it is unread', () => {
  expect(listItems([{ ...CHANNEL, isArchived: true }], [{ conversationId: 'general' }])).toEqual([
    'channel/general',
  ]);
});

test.each([
  ['unread', ['channel/general']],
  ['direct', ['direct/zoe']],
  ['beta', ['channel/design']],
])('the %s filter leaves %j', (filter, expectedItems) => {
  const conversations = [
    CHANNEL,
    { id: 'zoe', kind: 'direct' },
    { ...CHANNEL, id: 'design', projectId: 'beta' },
  ];

  expect(listItems(conversations, [{ conversationId: 'general' }], filter)).toEqual(expectedItems);
});
