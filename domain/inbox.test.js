import { calculateEntryTime, formatEventText, isEventRecipient, isNewEntry } from './inbox.js';

describe('isEventRecipient', () => {
  const event = { actorId: 'ana', recipientIds: ['jonas'], recipientRoles: ['manager'] };

  test.each([
    ['a listed user', { userId: 'jonas', role: 'engineer' }, true],
    ['a member with a listed role', { userId: 'theo', role: 'manager' }, true],
    ['another member', { userId: 'mina', role: 'engineer' }, false],
    ['the actor', { userId: 'ana', role: 'manager' }, false],
  ])('%s', (description, member, expected) => {
    expect(isEventRecipient(event, member)).toBe(expected);
  });
});

describe('formatEventText', () => {
  const options = { viewerId: 'ana', getName: (userId) => ({ zoe: 'Zoé' })[userId] };

  test.each([
    ['<@zoe> added a risk', 'Zoé added a risk'],
    ['<@ana> added a risk', 'You added a risk'],
    ['CHK-1 was assigned to <@ana>', 'CHK-1 was assigned to you'],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatEventText(text, options)).toBe(expected);
  });
});

describe('isNewEntry', () => {
  test.each([
    ['an entry after lastSeenAt is new', { createdAt: 101, isOwnAction: false }, true],
    ['an entry at lastSeenAt is not new', { createdAt: 100, isOwnAction: false }, false],
    ['the user’s own action is not new', { createdAt: 101, isOwnAction: true }, false],
  ])('%s', (description, entry, expected) => {
    expect(isNewEntry(entry, 100)).toBe(expected);
  });
});

describe('calculateEntryTime', () => {
  test('an event after the last visit keeps its time', () => {
    expect(calculateEntryTime(5000, 2000)).toBe(5000);
  });

  test('an event shortly before the last visit is dated after it', () => {
    expect(calculateEntryTime(5000, 7000)).toBe(7001);
  });

  test('an event 10 minutes before the last visit keeps its time', () => {
    expect(calculateEntryTime(5000, 605_000)).toBe(5000);
  });
});
