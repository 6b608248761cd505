import { formatEventText, isEventRecipient } from '../../../domain/inbox.js';
import { getProjectRef, readRecord } from '../common/documents.js';
import { sendPush } from '../push/sendPush.js';
import { writeInboxEntry } from './inboxEntries.js';

/** Returns the event as it now stands, its project, and the members whose Inbox shows it. */
async function readEventAudience(transaction, projectRef, eventId) {
  const memberships = await transaction.get(
    projectRef.collection('memberships').select('userId', 'role', 'displayName', 'joinedAt'),
  );
  const [event, project, ...deletionMarkers] = await transaction.getAll(
    projectRef.collection('events').doc(eventId),
    projectRef,
    ...memberships.docs.map(({ id }) => projectRef.firestore.doc(`deletedUsers/${id}`)),
  );
  if (!event.exists || !project.exists) return { members: [] };

  return {
    // An event's own id is unique only within its project.
    event: { ...event.data(), id: `${projectRef.id}_${eventId}` },
    project: readRecord(project),
    members: memberships.docs
      .filter((membership, index) => !deletionMarkers[index].exists)
      .map(readRecord)
      .filter(({ joinedAt }) => joinedAt.toMillis() <= event.get('createdAt').toMillis()),
  };
}

// The transaction locks the memberships, so a removal commits wholly before or after the copy.
function copyEventToInboxes(database, { projectId, eventId }) {
  return database.runTransaction(async (transaction) => {
    const audience = await readEventAudience(
      transaction,
      getProjectRef(database, projectId),
      eventId,
    );
    for (const member of audience.members) {
      const isRecipient = isEventRecipient(audience.event, member);
      writeInboxEntry(transaction, database, member.userId, { ...audience.event, isRecipient });
    }
    return audience;
  });
}

function buildEventPush({ event, project, members }, userId) {
  const textOptions = {
    viewerId: userId,
    getName: (id) => members.find((member) => member.userId === id)?.displayName ?? 'Someone',
  };
  const bodyParts = [formatEventText(event.detail, textOptions), project.name];
  return {
    userId,
    notificationId: event.id,
    title: formatEventText(event.summary, textOptions),
    body: bodyParts.filter(Boolean).join(' · '),
    target: { targetType: event.targetType, targetId: event.targetId, projectId: project.id },
  };
}

/** Copies a new project event to its members' Inboxes, then pushes it to its recipients. */
export async function fanOutEvent(dependencies, { params }) {
  const audience = await copyEventToInboxes(dependencies.database, params);
  const recipients = audience.members.filter((member) => isEventRecipient(audience.event, member));
  await Promise.all(
    recipients.map(({ userId }) => sendPush(dependencies, buildEventPush(audience, userId))),
  );
}

/** Copies a changed event again, with no push: a failed build's event gains its first error later. */
export async function refreshInboxEntries({ database }, { params }) {
  await copyEventToInboxes(database, params);
}
