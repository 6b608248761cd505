import { extractInviteCode, inviteCodeSchema } from './invites.js';

describe('extractInviteCode', () => {
  test.each([
    ['a link', 'milepost://join/K7M2QX9A'],
    [
      'a shared message',
      'Join Checkout on Milepost with the invite code K7M2QX9A, or open milepost://join/K7M2QX9A',
    ],
  ])('returns the code in %s', (description, text) => {
    expect(extractInviteCode(text)).toBe('K7M2QX9A');
  });

  test('returns a partly typed code unchanged', () => {
    expect(extractInviteCode('k7m2 q')).toBe('k7m2 q');
  });
});

test.each(['', 'K7M2QX9', 'K7M2QX9AB', 'K7M2/X9A'])('the schema rejects the code "%s"', (code) => {
  expect(inviteCodeSchema.isValidSync({ code })).toBe(false);
});
