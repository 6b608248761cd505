import { getProjectRef, getSummaryRef, readRecord } from '../common/documents.js';
import { ensureChangeRequestThread } from '../messages/changeRequestThreads.js';
import { writeStatusEvent } from './changeRequestEvents.js';

function countByProposer(snapshots) {
  const counts = {};
  for (const snapshot of snapshots) {
    const proposerId = snapshot.get('proposerId');
    counts[proposerId] = (counts[proposerId] ?? 0) + 1;
  }
  return counts;
}

/** Uses the stored title, since the event of an earlier edit can be delivered last. */
async function syncThread(database, { projectId, changeRequestId }) {
  const requestRef = getProjectRef(database, projectId)
    .collection('changeRequests')
    .doc(changeRequestId);
  const changeRequest = readRecord(await requestRef.get());
  if (!changeRequest) return;

  const { title, proposerId } = changeRequest;
  await ensureChangeRequestThread(database, { projectId, changeRequestId, title, proposerId });
}

/**
 * Writes what the proposer's own write cannot: the thread, the event and the open counts. It
 * recounts instead of incrementing, so repeated and unordered deliveries give the same result.
 */
export async function handleChangeRequestWrite({ database }, { params, data }) {
  const before = readRecord(data.before);
  const after = readRecord(data.after);
  if (!after) return;

  if (after.title !== before?.title) await syncThread(database, params);
  if (after.status === before?.status) return;

  const projectRef = getProjectRef(database, params.projectId);
  await database.runTransaction(async (transaction) => {
    const [project, summary] = await transaction.getAll(projectRef, getSummaryRef(projectRef));
    if (!project.exists || !summary.exists) return;

    // The query takes no lock: the summary's lock orders recounts, and each later write causes one.
    const openRequests = await projectRef
      .collection('changeRequests')
      .where('status', '==', 'open')
      .select('proposerId')
      .get();
    transaction.update(summary.ref, {
      openChangeRequestCounts: countByProposer(openRequests.docs),
    });
    // decideChangeRequest commits the event of a decision together with the decision.
    if (!after.decidedBy) writeStatusEvent(transaction, projectRef, after);
  });
}
