import { formatUserToken, replaceUserTokens } from './text.js';

/** The app and the server stop counting new events here, so their badges agree at any size. */
export const MAX_NEW_EVENT_COUNT = 100;

const MAX_ENTRY_TIME_OFFSET_MS = 10 * 60 * 1000;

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

/**
 * Returns the time of an event's first copy in an Inbox; times are epoch milliseconds. The copy is
 * asynchronous, so a visit can end between the event and its entry. That entry is dated just after
 * `lastSeenAt` to count as new, unless this would misstate its time by more than 10 minutes.
 */
export function calculateEntryTime(eventTime, lastSeenAt) {
  const entryTime = Math.max(eventTime, lastSeenAt + 1);
  return entryTime - eventTime <= MAX_ENTRY_TIME_OFFSET_MS ? entryTime : eventTime;
}
