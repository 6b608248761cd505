import { getCalendarDate } from '../../../domain/calendar.js';
import { AppError } from '../../../domain/errors.js';
import { calculateOpenPoints } from '../../../domain/sprints.js';
import { formatCount, formatUserToken } from '../../../domain/text.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, requireRecord, writeRecord } from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import {
  adjustSprintCounters,
  getActiveSprintLockRef,
  moveSprintItems,
  updateSprint,
} from './sprintWrites.js';

async function commitSprintStart({ database, clock }, userId, { projectId, sprintId }) {
  const projectRef = getProjectRef(database, projectId);
  const { project, extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'sprint.write',
    extraRefs: [projectRef.collection('sprints').doc(sprintId), getActiveSprintLockRef(projectRef)],
  });
  const [sprintSnapshot, lockSnapshot] = extraSnapshots;
  const sprint = requireRecord(sprintSnapshot);
  if (sprint.status === 'active') return { committedPoints: sprint.committedPoints };
  if (sprint.status === 'closed') {
    throw new AppError('sprint-closed', `sprint ${sprintId} is closed`);
  }
  const activeSprintId = lockSnapshot.get('sprintId');
  if (activeSprintId) {
    throw new AppError('sprint-already-active', `sprint ${activeSprintId} is active`);
  }

  const time = clock.getCurrentTime();
  const currentDate = getCalendarDate(time, project.timezone);
  const batch = database.batch();
  const context = { batch, projectRef, userId, time };
  const committedPoints = calculateOpenPoints(sprint);
  // Items that are already done leave the sprint, so no later edit of them changes its velocity.
  const movedCounters = await moveSprintItems(context, {
    sprintId,
    statuses: ['done'],
    targetSprintId: null,
  });

  writeRecord(batch, lockSnapshot, { sprintId });
  updateSprint(context, sprintSnapshot, {
    ...adjustSprintCounters(sprint, movedCounters, -1),
    status: 'active',
    startedAt: time,
    committedPoints,
    startDate: sprint.startDate > currentDate ? currentDate : sprint.startDate,
  });
  writeEvent(batch, projectRef, {
    kind: 'sprint.started',
    targetType: 'sprint',
    targetId: sprintId,
    summary: `${formatUserToken(userId)} started ${sprint.name}`,
    detail: `${formatCount(committedPoints, 'point')} committed`,
    actorId: userId,
    createdAt: time,
  });
  await batch.commit();
  return { committedPoints };
}

/** Freezes the committed points. An early start moves `startDate` to today; a repeat writes nothing. */
export function startSprint(dependencies, { userId, input }) {
  return retryOnConflict(() => commitSprintStart(dependencies, userId, input));
}
