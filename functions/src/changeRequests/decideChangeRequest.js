import { assertOpen, assertRevision } from '../../../domain/changeRequests.js';
import { AppError } from '../../../domain/errors.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, requireRecord } from '../common/documents.js';
import { writeStatusEvent } from './changeRequestEvents.js';
import { writeOneTimeSpend } from './oneTimeSpend.js';

/** Approves or rejects the revision that the manager saw. Of concurrent decisions, one commits. */
export function decideChangeRequest({ database, clock }, { userId, input }) {
  const projectRef = getProjectRef(database, input.projectId);
  const changeRequestRef = projectRef.collection('changeRequests').doc(input.changeRequestId);

  return database.runTransaction(async (transaction) => {
    const { project, extraSnapshots } = await authorizeMember(transaction, {
      projectRef,
      userId,
      permission: 'changeRequest.decide',
      extraRefs: [changeRequestRef],
    });
    const changeRequest = requireRecord(extraSnapshots[0]);
    assertOpen(changeRequest);
    assertRevision(changeRequest, input.revision);
    if (changeRequest.proposerId === userId) {
      throw new AppError(
        'own-change-request',
        `user ${userId} is the proposer of change request ${changeRequest.id}`,
      );
    }

    const time = clock.getCurrentTime();
    const spendId = input.recordsSpend
      ? await writeOneTimeSpend(transaction, { projectRef, project, changeRequest, userId, time })
      : null;
    const decision = {
      status: input.status,
      decidedBy: userId,
      decidedAt: time,
      decisionReason: input.reason,
      spendId,
      updatedAt: time,
    };
    transaction.update(changeRequestRef, decision);
    writeStatusEvent(transaction, projectRef, { ...changeRequest, ...decision });
    return { spendId };
  });
}
