import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import { readRecord } from '../../functions/src/common/documents.js';
import { createTestProject } from './clients.js';
import { createIsolatedDriver } from './isolatedDriver.js';

const driver = createIsolatedDriver();

/**
 * Returns a project whose handlers run in this process, with record functions that act as its
 * manager. Its clock is fixed at 2027-03-01T12:00Z until `setTime` changes it.
 */
export async function createPlanningProject(projectFields) {
  const managerId = await driver.createUser({ displayName: 'Ana Manager' });
  let time = new Date('2027-03-01T12:00Z');
  const manager = {
    userId: managerId,
    callFunction: (name, input) => driver.createClient(managerId, time).callFunction(name, input),
  };
  const { projectId } = await createTestProject({ manager, timezone: 'UTC', ...projectFields });
  const projectRef = driver.database.doc(`projects/${projectId}`);

  function setTime(isoTime) {
    time = new Date(isoTime);
  }

  return {
    projectId,
    projectRef,
    manager,
    setTime,
    callFunction: (name, input) => manager.callFunction(name, { projectId, ...input }),
    createRecord: (collectionName, fields) =>
      createRecord(manager, projectId, collectionName, fields),
    updateRecord: (collectionName, fields) =>
      updateRecord(manager, projectId, collectionName, fields),
    deleteRecord: (collectionName, id) => deleteRecord(manager, projectId, collectionName, id),
    fetchRecord: async (collectionName, id) =>
      readRecord(await projectRef.collection(collectionName).doc(id).get()),
    fetchRecords: async (collectionName) =>
      (await projectRef.collection(collectionName).get()).docs.map(readRecord),
  };
}
