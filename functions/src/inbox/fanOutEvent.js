import { formatEventText, isEventRecipient } from '../../../domain/inbox.js';
import { getDeletionMarkerRef } from '../common/access.js';
import { getProjectRef, readRecord } from '../common/documents.js';
import { sendPush } from '../push/sendPush.js';
import { readEntryTimes } from './entryTimes.js';
import { writeInboxEntry } from './inboxEntries.js';

const MEMBER_FIELDS = ['userId', 'role', 'displayName', 'joinedAt'];

/** Returns the members that still exist, apart from those whose account is being deleted. */
async function readActiveMembers(transaction, membershipRefs) {
  if (membershipRefs.length === 0) return [];
  const deletionMarkerRefs = membershipRefs.map(({ firestore, id }) =>
    getDeletionMarkerRef(firestore, id),
  );
  const [memberships, deletionMarkers] = await Promise.all([
    transaction.getAll(...membershipRefs, { fieldMask: MEMBER_FIELDS }),
    transaction.getAll(...deletionMarkerRefs),
  ]);
  return memberships
    .filter((membership, index) => membership.exists && !deletionMarkers[index].exists)
    .map(readRecord);
}

/** Returns the event as it now stands, its project, and the members whose Inbox shows it. */
async function readEventAudience(transaction, { projectRef, eventId, membershipRefs }) {
  const [event, project] = await transaction.getAll(
    projectRef.collection('events').doc(eventId),
    projectRef,
  );
  if (!event.exists || !project.exists) return { members: [] };

  const members = await readActiveMembers(transaction, membershipRefs);
  return {
    // An event's own id is unique only within its project.
    event: { ...event.data(), id: `${projectRef.id}_${eventId}` },
    project: readRecord(project),
    members: members.filter(
      ({ joinedAt }) => joinedAt.toMillis() <= event.get('createdAt').toMillis(),
    ),
  };
}

async function copyEventToInboxes(database, { projectId, eventId }) {
  const projectRef = getProjectRef(database, projectId);
  // Outside the transaction, where a query would also block the creation of memberships.
  const memberships = await projectRef.collection('memberships').select().get();
  const membershipRefs = memberships.docs.map(({ ref }) => ref);

  // The transaction locks each membership, so a removal commits wholly before or after the copy.
  return database.runTransaction(async (transaction) => {
    const audience = await readEventAudience(transaction, { projectRef, eventId, membershipRefs });
    const { event, members } = audience;
    if (members.length === 0) return audience;

    const userIds = members.map(({ userId }) => userId);
    const entryTimes = await readEntryTimes(transaction, database, { event, userIds });
    members.forEach((member, index) =>
      writeInboxEntry(transaction, database, member.userId, {
        ...event,
        isRecipient: isEventRecipient(event, member),
        createdAt: entryTimes[index],
      }),
    );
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
