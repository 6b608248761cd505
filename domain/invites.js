import { object, string } from 'yup';
import { ROLES } from './permissions.js';
import { defineInteger } from './validation.js';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
export const MAX_INVITE_USES = 50;

export const inviteSchema = object({
  role: string().required().oneOf(ROLES),
  maxUses: defineInteger(1, MAX_INVITE_USES).default(1),
});

export const inviteCodeSchema = object({
  code: string()
    .transform((code) =>
      String(code ?? '')
        .replace(/[\s-]/g, '')
        .toUpperCase(),
    )
    .required('Enter the invite code.')
    .matches(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
    ),
});
