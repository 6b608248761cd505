import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorConfig.js';
import { PUSH_DELIVERIES_COLLECTION } from '../../dev/server/fakeServerPushGateway.js';
import { driver } from './serverTeam.js';

const ROOT_NAME = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

// Only the REST API queries every collection without naming it. `owner` is the emulator's admin.
async function listAllDocuments() {
  const structuredQuery = {
    from: [{ allDescendants: true }],
    select: { fields: [{ fieldPath: '__name__' }] },
  };
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/v1/${ROOT_NAME}:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery }),
    },
  );
  return (await response.json()).map(({ document }) => document).filter(Boolean);
}

/**
 * Returns the path of every document whose path or fields contain one of `uniqueTexts`. These were
 * generated after `startTime`, so older documents need not be read. Fake push deliveries are left
 * out, because they stand for phones.
 */
export async function findDocumentPaths(uniqueTexts, startTime) {
  const documentRefs = (await listAllDocuments())
    .filter(({ updateTime }) => new Date(updateTime) >= startTime)
    .map(({ name }) => driver.database.doc(name.slice(ROOT_NAME.length)))
    .filter(({ parent }) => parent.id !== PUSH_DELIVERIES_COLLECTION);

  const snapshots = await driver.database.getAll(...documentRefs);
  return snapshots
    .filter((snapshot) => {
      const content = snapshot.ref.path + JSON.stringify(snapshot.data());
      return snapshot.exists && uniqueTexts.some((text) => content.includes(text));
    })
    .map(({ ref }) => ref.path);
}
