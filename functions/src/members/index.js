import { inviteCodeSchema, inviteSchema } from '../../../domain/invites.js';
import { idSchema } from '../../../domain/validation.js';
import { createInvite } from './createInvite.js';
import { redeemInvite } from './redeemInvite.js';

export const memberFunctions = {
  createInvite: {
    type: 'callable',
    schema: inviteSchema.shape({ projectId: idSchema }),
    handler: createInvite,
  },
  redeemInvite: { type: 'callable', schema: inviteCodeSchema, handler: redeemInvite },
};
