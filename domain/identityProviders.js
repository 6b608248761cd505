export const APPLE_PROVIDER_ID = 'apple.com';
export const GOOGLE_PROVIDER_ID = 'google.com';
export const PASSWORD_PROVIDER_ID = 'password';

/** The only address to which the redirect function returns a provider's response. */
export const AUTHORIZATION_RETURN_URL = 'milepost://oauth';
