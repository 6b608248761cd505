// Reads and seeds a project's documents with the rules off.
import { storeMockup } from '../../dev/demo/mockups.js';
import { driver, fetchStoredFields } from './serverTeam.js';

export function fetchStoredRecord(projectId, collectionName, recordId) {
  return fetchStoredFields(`projects/${projectId}/${collectionName}/${recordId}`);
}

/** Returns the kinds of the events about `targetId`, oldest first. */
export async function fetchEventKinds(projectId, targetId) {
  const { docs } = await driver.database
    .collection(`projects/${projectId}/events`)
    .where('targetId', '==', targetId)
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis())
    .map(({ kind }) => kind);
}

/** Stores an image as an upload by `client`, and returns its id. */
export function storeTestImage({ userId }, projectId) {
  return storeMockup(driver.database, { projectId, uploaderId: userId, mockupName: 'cart' });
}
