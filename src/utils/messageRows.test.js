import { buildMessageRows } from './messageRows.js';

const TIME_OPTIONS = { currentTime: Date.parse('2027-01-13T12:00Z'), timezone: 'Europe/Berlin' };

function buildRows(authorsByTime, firstUnreadId) {
  const messages = Object.entries(authorsByTime).map(([time, authorId]) => ({
    id: time,
    authorId,
    createdAt: Date.parse(`2027-01-12T${time}Z`),
  }));
  return buildMessageRows(messages, { firstUnreadId, timeOptions: TIME_OPTIONS });
}

test('one author’s consecutive messages form a group', () => {
  expect(buildRows({ '09:00': 'ana', '09:04': 'ana' })).toMatchObject([
    { isGroupStart: true, isGroupEnd: false },
    { isGroupStart: false, isGroupEnd: true },
  ]);
});

test('another author starts a group', () => {
  expect(buildRows({ '09:00': 'ana', '09:01': 'zoe' })[1].isGroupStart).toBe(true);
});

test('a five-minute interval starts a group', () => {
  expect(buildRows({ '09:00': 'ana', '09:05': 'ana' })[1].isGroupStart).toBe(true);
});

test('the first unread message starts a group', () => {
  expect(buildRows({ '09:00': 'ana', '09:01': 'ana' }, '09:01')[1].isGroupStart).toBe(true);
});

test('a day divider falls at midnight in the device’s time zone', () => {
  const rows = buildRows({ '22:58': 'ana', '22:59': 'ana', '23:00': 'ana' });

  expect(rows.map(({ dayLabel }) => dayLabel)).toEqual(['Yesterday', null, 'Today']);
});

test('a first reply on its parent’s day has no day divider', () => {
  const headerTime = Date.parse('2027-01-12T09:00Z');

  const rows = buildMessageRows([{ id: 'reply', authorId: 'ana', createdAt: headerTime + 1000 }], {
    headerTime,
    timeOptions: TIME_OPTIONS,
  });

  expect(rows).toMatchObject([{ dayLabel: null, isGroupStart: true }]);
});
