import { createRecord } from '../../dev/projectActions.js';
import { getTestDate } from './clients.js';

/** Creates `Sprint 1`, with the id `sprint`, holding CHK-1 `cards` (8 points) and CHK-2 `tax` (12). */
export async function createPlannedSprint({ projectId, manager }, fields) {
  const sprintId = await createRecord(manager, projectId, 'sprints', {
    id: 'sprint',
    name: 'Sprint 1',
    startDate: getTestDate(-2),
    endDate: getTestDate(8),
    ...fields,
  });
  await createRecord(manager, projectId, 'backlogItems', {
    id: 'cards',
    title: 'Saved cards',
    points: 8,
    status: 'doing',
    sprintId,
  });
  await createRecord(manager, projectId, 'backlogItems', {
    id: 'tax',
    title: 'Sales tax',
    points: 12,
    sprintId,
  });
  return sprintId;
}

/** Creates the same sprint and starts it, with 20 committed points. */
export async function createActiveSprint({ projectId, manager }, fields) {
  const sprintId = await createPlannedSprint({ projectId, manager }, fields);
  await manager.callFunction('startSprint', { projectId, sprintId });
}
