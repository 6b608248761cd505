import { getProjectRef } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { removeProjectInboxEntries } from '../inbox/inboxEntries.js';
import { removeMemberMessageState } from '../messages/conversationCleanup.js';
import { copyProfileToDirectConversations } from '../messages/participantProfiles.js';
import { sendPush } from '../push/sendPush.js';
import { getMembershipRef } from './memberships.js';

const PAGE_SIZE = 400;

async function unassignOpenItems(projectRef, { userId, time }) {
  const pageQuery = projectRef
    .collection('backlogItems')
    .where('assigneeId', '==', userId)
    .where('status', 'in', ['todo', 'doing'])
    .select('version')
    .limit(PAGE_SIZE);

  async function unassignPage() {
    const items = await pageQuery.get();
    const batch = projectRef.firestore.batch();
    for (const item of items.docs) {
      const fields = { assigneeId: null, updatedAt: time, version: item.get('version') + 1 };
      batch.update(item.ref, fields, { lastUpdateTime: item.updateTime });
    }
    await batch.commit();
    return items.size;
  }

  let itemCount;
  do {
    itemCount = await retryOnConflict(unassignPage);
  } while (itemCount === PAGE_SIZE);
}

/** Runs when a membership ends for any reason: removal, or deletion of the project or account. */
export async function cleanUpMembership(dependencies, { params: { projectId, userId } }) {
  const { database, clock } = dependencies;
  const projectRef = getProjectRef(database, projectId);
  const [project, membership] = await database.getAll(
    projectRef,
    getMembershipRef(projectRef, userId),
  );
  // The event can arrive after the user has joined again.
  if (membership.exists) return;

  await Promise.all([
    project.exists && unassignOpenItems(projectRef, { userId, time: clock.getCurrentTime() }),
    removeProjectInboxEntries(database, { projectId, userId }),
    removeMemberMessageState(database, { projectId, userId }),
    // Reduces the copies to a name where the two participants no longer share a project.
    copyProfileToDirectConversations(database, userId),
  ]);
  await sendPush(dependencies, { userId, isBadgeOnly: true });
}
