import { getDeliveryLevel } from './messageDelivery.js';

const MESSAGE = { authorId: 'author', mentions: [], replyToId: null, isDeleted: false };
const READER = { conversationKind: 'channel', userId: 'reader', isMuted: false, followerIds: [] };
const MENTION = { mentions: ['reader'] };
const REPLY = { replyToId: 'parent' };
const FOLLOWING = { followerIds: ['reader'] };

test.each([
  ['a channel message', 'push', {}, {}],
  ['a message in a muted channel', 'badge', {}, { isMuted: true }],
  ['a mention in a muted channel', 'priorityPush', MENTION, { isMuted: true }],
  ['a direct message', 'push', {}, { conversationKind: 'direct' }],
  ['a reply in a direct conversation', 'push', REPLY, { conversationKind: 'direct' }],
  ['an announcement', 'priorityPush', {}, { conversationKind: 'announcement' }],
  ['a reply to an announcement', 'badge', REPLY, { conversationKind: 'announcement' }],
  ['a reply in a followed thread', 'push', REPLY, FOLLOWING],
  ['a reply in another thread', 'badge', REPLY, {}],
  ['a reply in another thread of a muted channel', 'none', REPLY, { isMuted: true }],
  ['a comment in a followed thread', 'push', {}, { conversationKind: 'thread', ...FOLLOWING }],
  ['a comment in another thread', 'badge', {}, { conversationKind: 'thread' }],
  ['the reader’s own message', 'none', { ...MENTION, authorId: 'reader' }, {}],
  ['a deleted message', 'none', { isDeleted: true }, {}],
])('%s has the level %s', (description, expectedLevel, messageFields, readerFields) => {
  expect(getDeliveryLevel({ ...MESSAGE, ...messageFields }, { ...READER, ...readerFields })).toBe(
    expectedLevel,
  );
});
