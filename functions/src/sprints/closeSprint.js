import { getCalendarDate } from '../../../domain/calendar.js';
import { AppError, createFieldError } from '../../../domain/errors.js';
import { OPEN_ITEM_STATUSES } from '../../../domain/records/backlogItem.js';
import { formatCount, formatUserToken } from '../../../domain/text.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, requireRecord } from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import {
  adjustSprintCounters,
  getActiveSprintLockRef,
  moveSprintItems,
  updateSprint,
} from './sprintWrites.js';

function assertSprintIsActive({ id, status }) {
  if (status === 'closed') throw new AppError('sprint-closed', `sprint ${id} is closed`);
  if (status === 'planned') throw new AppError('sprint-not-started', `sprint ${id} is planned`);
}

async function commitSprintClose(
  { database, clock },
  userId,
  { projectId, sprintId, targetSprintId },
) {
  const projectRef = getProjectRef(database, projectId);
  const { project, extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'sprint.write',
    extraRefs: [sprintId, targetSprintId].map(
      (id) => id && projectRef.collection('sprints').doc(id),
    ),
  });
  const [sprintSnapshot, targetSnapshot] = extraSnapshots;
  const sprint = requireRecord(sprintSnapshot);
  assertSprintIsActive(sprint);
  if (targetSnapshot && targetSnapshot.get('status') !== 'planned') {
    throw createFieldError('targetSprintId', 'Choose a planned sprint or the backlog.');
  }

  const time = clock.getCurrentTime();
  const batch = database.batch();
  const context = { batch, projectRef, userId, time };
  const completedPoints = sprint.donePoints;
  const movedCounters = await moveSprintItems(context, {
    sprintId,
    statuses: OPEN_ITEM_STATUSES,
    targetSprintId,
  });

  batch.set(getActiveSprintLockRef(projectRef), { sprintId: null });
  updateSprint(context, sprintSnapshot, {
    ...adjustSprintCounters(sprint, movedCounters, -1),
    status: 'closed',
    completedPoints,
    closedDate: getCalendarDate(time, project.timezone),
    closedAt: time,
  });
  if (targetSnapshot) {
    updateSprint(
      context,
      targetSnapshot,
      adjustSprintCounters(targetSnapshot.data(), movedCounters, 1),
    );
  }
  writeEvent(batch, projectRef, {
    kind: 'sprint.closed',
    targetType: 'sprint',
    targetId: sprintId,
    summary: `${formatUserToken(userId)} closed ${sprint.name}`,
    detail: `${completedPoints} of ${formatCount(sprint.totalPoints, 'point')} done`,
    actorId: userId,
    createdAt: time,
  });
  await batch.commit();
  return { completedPoints };
}

/** Freezes the result and moves unfinished items to `targetSprintId`, or to the backlog if it is null. */
export function closeSprint(dependencies, { userId, input }) {
  return retryOnConflict(() => commitSprintClose(dependencies, userId, input));
}
