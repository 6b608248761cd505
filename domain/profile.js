import { object, string } from 'yup';
import { displayNameSchema } from './credentials.js';
import { defineOptionalText, timezoneSchema } from './validation.js';

export const MAX_BIO_LENGTH = 280;

export const INITIAL_PROFILE_FIELDS = {
  bio: '',
  phone: '',
  jobTitle: '',
  timezone: 'UTC',
  avatarUrl: null,
  avatarThumbnailUrl: null,
  focusOn: false,
  quietStart: null,
  quietEnd: null,
};

/** The fields of the profile editor. firestore.rules enforces the same lengths. */
export const profileSchema = object({
  displayName: displayNameSchema,
  jobTitle: defineOptionalText(60),
  bio: defineOptionalText(MAX_BIO_LENGTH),
  phone: defineOptionalText(30).matches(/^\+?[ ()./-]*(\d[ ()./-]*){3,}$/, {
    message: 'Enter a phone number, such as +1 202 555 0141.',
    excludeEmptyString: true,
  }),
  timezone: timezoneSchema,
  avatarUrl: string().nullable(),
  avatarThumbnailUrl: string().nullable(),
});
