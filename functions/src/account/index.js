import { object, string } from 'yup';
import { successorIdsSchema } from '../../../domain/accountDeletion.js';
import { APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID } from '../../../domain/identityProviders.js';
import { copyPublicProfile } from './copyPublicProfile.js';
import { createSignInToken } from './createSignInToken.js';
import { deleteAccount } from './deleteAccount.js';
import { purgeAccount } from './purgeAccount.js';
import { redirectAuthorization } from './redirectAuthorization.js';

const tokenSchema = string().required().max(8192);
const grantSchema = object({ code: tokenSchema, redirectUri: string().required().max(2048) });

export const accountFunctions = {
  copyPublicProfile: {
    type: 'documentUpdated',
    document: 'users/{userId}',
    handler: copyPublicProfile,
  },
  redirectAuthorization: { type: 'http', handler: redirectAuthorization },
  exchangeGoogleCode: {
    type: 'callable',
    schema: grantSchema.shape({ codeVerifier: tokenSchema }),
    handler: ({ oauthClient }, { input }) => oauthClient.exchangeGoogleCode(input),
    allowsSignedOut: true,
    secrets: ['GOOGLE_CLIENT_SECRET'],
  },
  createSignInToken: {
    type: 'callable',
    schema: object({
      providerId: string().required().oneOf([APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID]),
      idToken: tokenSchema,
      rawNonce: tokenSchema,
    }),
    handler: createSignInToken,
    allowsSignedOut: true,
  },
  deleteAccount: {
    type: 'callable',
    schema: object({
      successorIds: successorIdsSchema,
      appleGrant: grantSchema.nullable().default(null),
    }),
    handler: deleteAccount,
    secrets: ['APPLE_PRIVATE_KEY'],
  },
  purgeAccount: {
    type: 'documentCreated',
    document: 'deletedUsers/{userId}',
    handler: purgeAccount,
    options: { timeoutSeconds: 540 },
  },
};
