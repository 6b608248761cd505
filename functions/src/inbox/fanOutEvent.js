import { formatEventText, isEventRecipient } from '../../../domain/inbox.js';
import { getProjectRef, readRecord } from '../common/documents.js';
import { sendPush } from '../push/sendPush.js';
import { writeInboxEntry } from './inboxEntries.js';

/** Returns the project and its members, apart from those whose account is being deleted. */
async function readProjectMembers(transaction, projectRef) {
  const memberships = await transaction.get(
    projectRef.collection('memberships').select('userId', 'role', 'displayName', 'joinedAt'),
  );
  const [project, ...deletionMarkers] = await transaction.getAll(
    projectRef,
    ...memberships.docs.map(({ id }) => projectRef.firestore.doc(`deletedUsers/${id}`)),
  );
  const members = memberships.docs
    .filter((membership, index) => project.exists && !deletionMarkers[index].exists)
    .map(readRecord);
  return { project: readRecord(project), members };
}

function buildEventPush(event, { project, members, userId }) {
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

/** Copies a project event to its members' Inboxes, then pushes it to its recipients. */
export async function fanOutEvent(dependencies, { data: eventSnapshot, params }) {
  const { database } = dependencies;
  // An event's id is unique only within its project.
  const event = { ...eventSnapshot.data(), id: `${params.projectId}_${params.eventId}` };
  const projectRef = getProjectRef(database, params.projectId);

  // The transaction locks the memberships, so a removal commits wholly before or after the copy.
  const pushes = await database.runTransaction(async (transaction) => {
    const { project, members } = await readProjectMembers(transaction, projectRef);
    const readers = members.filter(({ joinedAt }) => joinedAt <= event.createdAt);
    for (const reader of readers) {
      const isRecipient = isEventRecipient(event, reader);
      writeInboxEntry(transaction, database, reader.userId, { ...event, isRecipient });
    }
    return readers
      .filter((reader) => isEventRecipient(event, reader))
      .map(({ userId }) => buildEventPush(event, { project, members, userId }));
  });
  await Promise.all(pushes.map((push) => sendPush(dependencies, push)));
}
