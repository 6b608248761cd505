import { changeRequestSchema } from '../../domain/changeRequests.js';
import { editChangeRequest, proposeChangeRequest } from '../../src/services/changeRequests.js';
import { createTestMember, createTestProject } from './clients.js';
import { fetchRecord } from './queries.js';

function buildFields(fields) {
  return changeRequestSchema.cast({ title: 'Add a provider', ...fields });
}

/** Returns the `{ id, projectId, proposerId, revision }` that the functions below take. */
export async function createTestChangeRequest(proposer, projectId, fields) {
  const changeRequest = {
    id: proposer.database.generateId(),
    projectId,
    proposerId: proposer.userId,
  };
  await proposeChangeRequest(proposer.database, changeRequest, buildFields(fields));
  return { ...changeRequest, revision: 1 };
}

/** Returns a new project with an `engineer` and their open `changeRequest`. */
export async function createProjectWithChangeRequest(fields) {
  const project = await createTestProject();
  const engineer = await createTestMember(project, 'engineer', 'Mina Engineer');
  const changeRequest = await createTestChangeRequest(engineer, project.projectId, fields);
  return { ...project, engineer, changeRequest };
}

export function editTestChangeRequest(proposer, changeRequest, fields) {
  return editChangeRequest(proposer.database, changeRequest, buildFields(fields));
}

/** Approves, unless `input` says otherwise. */
export function decideTestChangeRequest(client, { id, projectId, revision }, input) {
  return client.callFunction('decideChangeRequest', {
    projectId,
    changeRequestId: id,
    revision,
    status: 'approved',
    ...input,
  });
}

export function fetchChangeRequest(client, { id, projectId }) {
  return fetchRecord(client, projectId, 'changeRequests', id);
}
