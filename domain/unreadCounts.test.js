import { summarizeUnreadMessages } from './unreadCounts.js';

/** The first entry, which is the oldest, is a mention. */
function createEntries(length) {
  return Array.from({ length }, (_, index) => ({
    id: `m${index}`,
    time: index + 1,
    isMention: index === 0,
  }));
}

test('counts only the messages after the read time', () => {
  expect(summarizeUnreadMessages(createEntries(5), 2)).toMatchObject({ count: 3, mentionCount: 0 });
});

test('keeps the oldest mention when it caps the count', () => {
  expect(summarizeUnreadMessages(createEntries(500))).toMatchObject({
    count: 200,
    mentionCount: 1,
  });
});
