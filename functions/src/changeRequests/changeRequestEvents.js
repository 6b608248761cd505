import { formatUserToken } from '../../../domain/text.js';
import { writeEvent } from '../common/events.js';

function describeStatus({ status, proposerId, decidedBy }) {
  if (status === 'open') {
    return {
      kind: 'changeRequest.opened',
      summary: `${formatUserToken(proposerId)} proposed a change`,
      actorId: proposerId,
      recipientRoles: ['manager'],
    };
  }
  if (status === 'withdrawn') {
    return {
      kind: 'changeRequest.withdrawn',
      summary: `${formatUserToken(proposerId)} withdrew a change request`,
      actorId: proposerId,
    };
  }
  return {
    kind: `changeRequest.${status}`,
    summary: `Change request ${status}`,
    actorId: decidedBy,
    recipientIds: [proposerId],
  };
}

/** Writes the event of a request that has just entered its status. It enters each one only once. */
export function writeStatusEvent(writer, projectRef, changeRequest) {
  writeEvent(writer, projectRef, {
    ...describeStatus(changeRequest),
    id: `changeRequest-${changeRequest.id}-${changeRequest.status}`,
    targetType: 'changeRequest',
    targetId: changeRequest.id,
    detail: changeRequest.title,
    createdAt: changeRequest.updatedAt,
  });
}
