import { formatUserToken, replaceUserTokens } from './text.js';

/** The app and the server stop counting new events here, so their badges agree at any size. */
export const MAX_NEW_EVENT_COUNT = 100;

/** Whether `event` concerns the member directly. Nobody is a recipient of their own action. */
export function isEventRecipient(event, { userId, role }) {
  if (userId === event.actorId) return false;
  return event.recipientIds.includes(userId) || event.recipientRoles.includes(role);
}

/** Replaces the user tokens of an event's `text` with names, and the viewer's with "you". */
export function formatEventText(text, { viewerId, getName }) {
  const viewerToken = formatUserToken(viewerId);
  const capitalizedText = text.startsWith(viewerToken) ? text.replace(viewerToken, 'You') : text;
  return replaceUserTokens(capitalizedText, (userId) =>
    userId === viewerId ? 'you' : getName(userId),
  );
}

/** Times are epoch milliseconds. The user's own actions are never new. */
export function isNewEntry(entry, lastSeenAt) {
  return !entry.isOwnAction && entry.createdAt > lastSeenAt;
}
