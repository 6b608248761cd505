import { object, string } from 'yup';
import { idSchema } from './validation.js';

export const ANDROID_CHANNEL_ID = 'activity';

const tokenSchema = string().required().max(4096);

export const pushTokenClaimSchema = object({
  token: tokenSchema,
  platform: string().required().oneOf(['ios', 'android']),
  apnsEnvironment: string().nullable().oneOf(['development', 'production']).default(null),
});

export const pushTokenReleaseSchema = object({ token: tokenSchema, userId: idSchema });
