import { createHash } from 'node:crypto';
import { authorizeUser } from '../common/access.js';

function getPushTokenRef(database, token) {
  return database.collection('pushTokens').doc(createHash('sha256').update(token).digest('hex'));
}

/** Returns `{ userId, token, platform, apnsEnvironment }` for each of the user's devices. */
export async function fetchPushTokens(database, userId) {
  const pushTokens = await database.collection('pushTokens').where('userId', '==', userId).get();
  return pushTokens.docs.map((pushToken) => pushToken.data());
}

/** Deletes the token unless it has since moved from `userId` to another user. */
export function deletePushToken(database, { userId, token }) {
  const pushTokenRef = getPushTokenRef(database, token);
  return database.runTransaction(async (transaction) => {
    const pushToken = await transaction.get(pushTokenRef);
    if (pushToken.get('userId') === userId) transaction.delete(pushTokenRef);
  });
}

/** Moves a device's token to the caller. No client can read tokens, so only that device knows it. */
export async function claimPushToken({ database, clock }, { userId, input }) {
  await authorizeUser(database, userId);
  await getPushTokenRef(database, input.token).set({
    ...input,
    userId,
    updatedAt: clock.getCurrentTime(),
  });
}

/** Needs no sign-in, because a device that signed out offline has none when it reconnects. */
export async function releasePushToken({ database }, { input }) {
  await deletePushToken(database, input);
}
