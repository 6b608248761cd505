import { object } from 'yup';
import { inviteCodeSchema, inviteSchema } from '../../../domain/invites.js';
import { roleSchema } from '../../../domain/members.js';
import { idSchema } from '../../../domain/validation.js';
import { PUSH_SECRETS } from '../push/settings.js';
import { changeMemberRole } from './changeMemberRole.js';
import { cleanUpMembership } from './cleanUpMembership.js';
import { createInvite } from './createInvite.js';
import { redeemInvite } from './redeemInvite.js';
import { removeMember } from './removeMember.js';
import { revokeInvite } from './revokeInvite.js';

const memberSchema = object({ projectId: idSchema, memberId: idSchema });

export const memberFunctions = {
  createInvite: {
    type: 'callable',
    schema: inviteSchema.shape({ projectId: idSchema }),
    handler: createInvite,
  },
  redeemInvite: { type: 'callable', schema: inviteCodeSchema, handler: redeemInvite },
  revokeInvite: {
    type: 'callable',
    schema: inviteCodeSchema.shape({ projectId: idSchema }),
    handler: revokeInvite,
  },
  changeMemberRole: {
    type: 'callable',
    schema: memberSchema.shape({ role: roleSchema }),
    handler: changeMemberRole,
  },
  removeMember: { type: 'callable', schema: memberSchema, handler: removeMember },
  cleanUpMembership: {
    type: 'documentDeleted',
    document: 'projects/{projectId}/memberships/{userId}',
    handler: cleanUpMembership,
    secrets: PUSH_SECRETS,
    options: { timeoutSeconds: 540 },
  },
};
