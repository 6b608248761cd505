import { groupReactions } from './reactions.js';

test('groups a message’s reactions by emoji, in the picker’s order', () => {
  const groupsByMessageId = groupReactions([
    { messageId: 'first', emoji: '🎉', userId: 'ana' },
    { messageId: 'second', emoji: '👍', userId: 'ana' },
    { messageId: 'first', emoji: '👍', userId: 'zoe' },
    { messageId: 'first', emoji: '🎉', userId: 'zoe' },
  ]);

  expect(groupsByMessageId.get('first')).toEqual([
    { emoji: '👍', userIds: ['zoe'] },
    { emoji: '🎉', userIds: ['ana', 'zoe'] },
  ]);
});
