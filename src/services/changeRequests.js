// The proposer's writes. Each is a transaction, which fails offline instead of staying pending.
import { assertOpen, assertRevision } from '../../domain/changeRequests.js';
import { pickChangedFields } from '../../domain/collections.js';
import { SERVER_TIME } from './database.js';
import { getCollectionPath } from './queries/descriptors.js';

function getDocumentPath({ projectId, id }) {
  return `${getCollectionPath(projectId, 'changeRequests')}/${id}`;
}

/** Unchanged `fields` write nothing, so that they do not invalidate a manager's review. */
function writeRevision(transaction, storedRequest, { revision, fields }) {
  if (Object.keys(pickChangedFields(storedRequest, fields)).length === 0) return;
  assertOpen(storedRequest);
  assertRevision(storedRequest, revision);
  transaction.updateDocument(getDocumentPath(storedRequest), {
    ...fields,
    revision: revision + 1,
    updatedAt: SERVER_TIME,
  });
}

/** Repeating the call with the same `id`, as after a lost reply, creates no second request. */
export function proposeChangeRequest(database, { id, projectId, proposerId }, fields) {
  const path = getDocumentPath({ projectId, id });
  return database.runInTransaction(async (transaction) => {
    const storedRequest = await transaction.getDocument(path);
    if (storedRequest) {
      writeRevision(transaction, storedRequest, { revision: storedRequest.revision, fields });
      return;
    }
    transaction.setDocument(path, {
      ...fields,
      projectId,
      proposerId,
      status: 'open',
      revision: 1,
      createdAt: SERVER_TIME,
      updatedAt: SERVER_TIME,
    });
  });
}

/** `changeRequest` is the revision that the proposer was editing. */
export function editChangeRequest(database, changeRequest, fields) {
  return database.runInTransaction(async (transaction) => {
    const storedRequest = await transaction.getDocument(getDocumentPath(changeRequest));
    writeRevision(transaction, storedRequest, { revision: changeRequest.revision, fields });
  });
}

export function withdrawChangeRequest(database, changeRequest) {
  const path = getDocumentPath(changeRequest);
  return database.runInTransaction(async (transaction) => {
    assertOpen(await transaction.getDocument(path));
    transaction.updateDocument(path, { status: 'withdrawn', updatedAt: SERVER_TIME });
  });
}
