import { AUTHORIZATION_RETURN_URL } from '../../../domain/identityProviders.js';

const FORWARDED_PARAMETERS = ['state', 'code', 'id_token', 'user', 'error'];

/** Providers redirect only to HTTPS: Google with a query string, and Apple with a form post. */
export function redirectAuthorization(dependencies, request, response) {
  const parameters = request.method === 'POST' ? request.body : request.query;
  const returnUrl = new URL(AUTHORIZATION_RETURN_URL);
  for (const name of FORWARDED_PARAMETERS) {
    if (typeof parameters?.[name] === 'string') returnUrl.searchParams.set(name, parameters[name]);
  }
  response.status(303).set({ Location: returnUrl.href, 'Cache-Control': 'no-store' }).end();
}
