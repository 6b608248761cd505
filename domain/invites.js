import { object, string } from 'yup';
import { roleSchema } from './members.js';
import { defineInteger } from './validation.js';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
export const MAX_INVITE_USES = 50;

const INVITE_PATH_PATTERN = new RegExp(`join/([A-Z0-9]{${INVITE_CODE_LENGTH}})\\b`, 'i');

export const inviteSchema = object({
  role: roleSchema,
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

export function countRemainingUses({ maxUses, usedBy }) {
  return maxUses - usedBy.length;
}

export function getInvitePath(code) {
  return `join/${code}`;
}

/** Returns the code of the invite link in `text`, or else `text` itself. */
export function extractInviteCode(text) {
  return text.match(INVITE_PATH_PATTERN)?.[1] ?? text;
}

/** `K7M2 QX9A` */
export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
