// Set-up steps that demo data, tests and benchmarks share. A `client` is anything with `callFunction`.
import { randomUUID } from 'node:crypto';

/** Returns the new record's id. */
export async function createRecord(
  client,
  projectId,
  collectionName,
  { id: recordId = randomUUID(), ...fields },
) {
  await client.callFunction('applyMutation', {
    id: randomUUID(),
    projectId,
    collectionName,
    recordId,
    operation: 'create',
    fields,
  });
  return recordId;
}

export function updateRecord(
  client,
  projectId,
  collectionName,
  { id: recordId, baseRevision = null, ...fields },
) {
  return client.callFunction('applyMutation', {
    id: randomUUID(),
    projectId,
    collectionName,
    recordId,
    operation: 'update',
    fields,
    baseRevision,
  });
}

export function deleteRecord(client, projectId, collectionName, recordId) {
  return client.callFunction('applyMutation', {
    id: randomUUID(),
    projectId,
    collectionName,
    recordId,
    operation: 'delete',
  });
}

export async function addMember(managerClient, projectId, memberClient, role) {
  const { code } = await managerClient.callFunction('createInvite', { projectId, role });
  await memberClient.callFunction('redeemInvite', { code });
}
