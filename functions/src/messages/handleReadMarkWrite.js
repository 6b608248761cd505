import { sendPush } from '../push/sendPush.js';
import { applyReadMark } from './unreadCounts.js';

/** Updates the stream's unread count, and the app badge on the user's other devices. */
export async function handleReadMarkWrite(dependencies, { params: { userId, streamId } }) {
  const hadUnreadCount = await applyReadMark(dependencies.database, { userId, streamId });
  if (hadUnreadCount) await sendPush(dependencies, { userId, isBadgeOnly: true });
}
