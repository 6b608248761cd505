import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/credentials.js';
import { INITIAL_PROFILE_FIELDS } from '../../domain/profile.js';
import { SERVER_TIME } from './database.js';

/** Creates the signed-in user's profile document. */
export function createProfile({ auth, database, timezone }) {
  const { id, email, displayName } = auth.getCurrentUser();
  const initialName = displayName || email.split('@')[0] || 'New member';
  return database.setDocument(`users/${id}`, {
    ...INITIAL_PROFILE_FIELDS,
    email,
    displayName: initialName.slice(0, MAX_DISPLAY_NAME_LENGTH),
    timezone,
    lastSeenAt: SERVER_TIME,
    createdAt: SERVER_TIME,
  });
}

export function updateProfile({ database }, userId, fields) {
  return database.updateDocument(`users/${userId}`, fields);
}

/** Unlike updateProfile, which stays pending, this rejects when the server is unreachable. */
export function commitProfileEdit({ database }, userId, fields) {
  return database.runInTransaction(({ updateDocument }) => {
    updateDocument(`users/${userId}`, fields);
  });
}
