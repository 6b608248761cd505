import { createPlanningProject } from './planningProject.js';
import { createPlannedSprint } from './sprints.js';

/** Returns a project with the sprint of createPlannedSprint on March 1 to 4, and an empty `next` one. */
export async function createProjectWithPlannedSprints() {
  const project = await createPlanningProject();
  await createPlannedSprint(project, { startDate: '2027-03-01', endDate: '2027-03-04' });
  await project.createRecord('sprints', {
    id: 'next',
    name: 'Sprint 2',
    startDate: '2027-03-05',
    endDate: '2027-03-08',
  });
  return project;
}

export async function createProjectWithActiveSprint() {
  const project = await createProjectWithPlannedSprints();
  await project.callFunction('startSprint', { sprintId: 'sprint' });
  return project;
}
