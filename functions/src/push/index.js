import { pushTokenClaimSchema, pushTokenReleaseSchema } from '../../../domain/pushTokens.js';
import { claimPushToken, releasePushToken } from './pushTokens.js';

export const pushFunctions = {
  claimPushToken: { type: 'callable', schema: pushTokenClaimSchema, handler: claimPushToken },
  releasePushToken: {
    type: 'callable',
    schema: pushTokenReleaseSchema,
    handler: releasePushToken,
    allowsSignedOut: true,
  },
};
