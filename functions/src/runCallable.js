import { AppError } from '../../domain/errors.js';
import { validateInput } from '../../domain/validation.js';

/** Authenticates, validates and runs a callable. `auth` is `{ uid, token }`, or undefined. */
export async function runCallable(definition, dependencies, { auth, data }) {
  if (!auth && !definition.allowsSignedOut) {
    throw new AppError('unauthenticated', 'request has no ID token');
  }
  const input = validateInput(definition.schema, data ?? {});
  return definition.handler(dependencies, { userId: auth?.uid, token: auth?.token, input });
}
