import {
  canPostMessage,
  getChangeRequestThreadId,
  getDirectConversationId,
  parseConversationId,
  sumUnreadCounts,
} from './conversations.js';
import { ROLES } from './permissions.js';

test('a direct conversation’s id is the sorted pair of user ids', () => {
  expect(getDirectConversationId('zoe', 'ana')).toBe('ana~zoe');
});

test('a change request thread’s id names its project and parent', () => {
  expect(parseConversationId(getChangeRequestThreadId('alpha', 'cr1'))).toMatchObject({
    kind: 'thread',
    projectId: 'alpha',
    parentType: 'change_request',
    parentId: 'cr1',
  });
});

test.each([
  [{ kind: 'announcement' }, ['manager']],
  [{ kind: 'channel' }, ['manager', 'engineer']],
  [{ kind: 'channel', isArchived: true }, []],
  [{ kind: 'thread', parentType: 'project' }, ['manager', 'engineer']],
  [{ kind: 'thread', parentType: 'change_request' }, ['manager', 'engineer', 'stakeholder']],
  [{ kind: 'direct' }, ['manager', 'engineer', 'stakeholder']],
])('%j takes messages from %j', (conversation, expectedRoles) => {
  expect(ROLES.filter((role) => canPostMessage(conversation, role))).toEqual(expectedRoles);
});

test('a muted channel adds only its mentions to the badge', () => {
  const unreadCounts = [
    { count: 2, mentionCount: 1, isMuted: false },
    { count: 40, mentionCount: 1, isMuted: true },
  ];

  expect(sumUnreadCounts(unreadCounts)).toBe(3);
});
