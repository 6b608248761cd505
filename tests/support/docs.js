import { createRecord } from '../../dev/projectActions.js';
import { createTestProject } from './clients.js';

/** Returns a new project with the `docId` of its runbook `Outage`. */
export async function createProjectWithDoc() {
  const project = await createTestProject();
  const docId = await createRecord(project.manager, project.projectId, 'docs', {
    title: 'Outage',
    type: 'runbook',
    body: 'Drain the queue.\n\nRestart the workers.',
  });
  return { ...project, docId };
}
