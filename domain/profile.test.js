import { profileSchema } from './profile.js';

const { phone: phoneSchema, bio: bioSchema } = profileSchema.fields;

test.each(['', '+1 202 555 0141', '(030) 1234-5678', '112'])(
  'accepts the phone number "%s"',
  (phone) => {
    expect(phoneSchema.isValidSync(phone)).toBe(true);
  },
);

test.each(['call me', '+', '12', '1+202555', '*21*555#'])(
  'rejects the phone number "%s"',
  (phone) => {
    expect(phoneSchema.isValidSync(phone)).toBe(false);
  },
);

test.each([
  [280, true],
  [281, false],
])('a bio of %i characters has validity %s', (length, expectedValidity) => {
  expect(bioSchema.isValidSync('x'.repeat(length))).toBe(expectedValidity);
});
