import { assertOpen, assertRevision } from '../../../domain/changeRequests.js';
import { AppError } from '../../../domain/errors.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, requireRecord } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { writeStatusEvent } from './changeRequestEvents.js';
import { writeOneTimeSpend } from './oneTimeSpend.js';

async function commitDecision({ database, clock }, { userId, input }) {
  const projectRef = getProjectRef(database, input.projectId);
  const { project, extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'changeRequest.decide',
    extraRefs: [projectRef.collection('changeRequests').doc(input.changeRequestId)],
  });
  const [requestSnapshot] = extraSnapshots;
  const changeRequest = requireRecord(requestSnapshot);
  assertOpen(changeRequest);
  assertRevision(changeRequest, input.revision);
  if (changeRequest.proposerId === userId) {
    throw new AppError(
      'own-change-request',
      `user ${userId} is the proposer of change request ${changeRequest.id}`,
    );
  }

  const batch = database.batch();
  const time = clock.getCurrentTime();
  const spendId = input.recordsSpend
    ? await writeOneTimeSpend(batch, { projectRef, project, changeRequest, userId, time })
    : null;
  const decision = {
    status: input.status,
    decidedBy: userId,
    decidedAt: time,
    decisionReason: input.reason,
    spendId,
    updatedAt: time,
  };
  batch.update(requestSnapshot.ref, decision, { lastUpdateTime: requestSnapshot.updateTime });
  writeStatusEvent(batch, projectRef, { ...changeRequest, ...decision });
  await batch.commit();
}

/**
 * Approves or rejects the revision that the manager saw. A concurrent edit or decision fails the
 * commit's precondition, and the retry then reports it.
 */
export function decideChangeRequest(dependencies, request) {
  return retryOnConflict(() => commitDecision(dependencies, request));
}
