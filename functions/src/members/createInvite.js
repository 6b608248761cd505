import { randomInt } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '../../../domain/invites.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';

// Omits 0, 1, I, L and O, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateInviteCode() {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

export function createInvite({ database, clock }, { userId, input }) {
  const projectRef = getProjectRef(database, input.projectId);

  return database.runTransaction(async (transaction) => {
    await authorizeMember(transaction, { projectRef, userId, permission: 'member.manage' });
    const code = generateInviteCode();
    const createdAt = clock.getCurrentTime();
    transaction.create(database.collection('invites').doc(code), {
      ...input,
      usedBy: [],
      createdBy: userId,
      createdAt,
      expiresAt: addDays(createdAt, INVITE_LIFETIME_DAYS),
    });
    return { code };
  });
}
