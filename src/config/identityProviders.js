import { APPLE_PROVIDER_ID, GOOGLE_PROVIDER_ID } from '../../domain/identityProviders.js';

export const PROVIDER_DETAILS = {
  [APPLE_PROVIDER_ID]: { label: 'Apple', icon: 'logo-apple' },
  [GOOGLE_PROVIDER_ID]: { label: 'Google', icon: 'logo-google' },
};
