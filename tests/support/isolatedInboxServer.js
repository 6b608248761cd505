import { randomUUID } from 'node:crypto';
import { getProjectRef, readRecord } from '../../functions/src/common/documents.js';
import { writeEvent } from '../../functions/src/common/events.js';
import { writeMembership } from '../../functions/src/members/memberships.js';
import { createIsolatedDriver } from './isolatedDriver.js';
import { registerPushDevice } from './push.js';

const JOINED_AT = new Date('2027-01-01T00:00Z');

/** Returns an isolated driver that records its pushes, with seed functions. */
export function createIsolatedInboxServer() {
  const driver = createIsolatedDriver({ pushGateway: { deliverPush } });
  const { database } = driver;
  const deliveries = [];

  async function deliverPush({ userId, token }, push) {
    deliveries.push({ userId, token, ...push });
    return 'delivered';
  }

  function seedDevice(userId, token) {
    return registerPushDevice(driver.createClient(userId), token);
  }

  /** Creates a profile with one device, and returns the profile. */
  async function seedUser(fields) {
    const profile = { displayName: 'Zoé Test', timezone: 'UTC', lastSeenAt: JOINED_AT, ...fields };
    const id = await driver.createUser(profile);
    await seedDevice(id);
    return readRecord(await database.doc(`users/${id}`).get());
  }

  /** Creates a project whose members are `profiles`, each an engineer unless it has a `role`. */
  async function seedProject(profiles) {
    const projectRef = getProjectRef(database, randomUUID());
    const batch = database.batch().create(projectRef, { name: 'Checkout' });
    for (const { role = 'engineer', ...profile } of profiles) {
      writeMembership(batch, projectRef, { profile, role, joinedAt: JOINED_AT });
    }
    await batch.commit();
    return projectRef.id;
  }

  /** Creates a project event, and returns the argument that its trigger would receive. */
  async function seedEvent(projectId, { id = randomUUID(), ...fields } = {}) {
    const batch = database.batch();
    writeEvent(batch, getProjectRef(database, projectId), {
      id,
      kind: 'risk.opened',
      targetType: 'risk',
      targetId: 'outage',
      summary: 'A risk was added',
      createdAt: new Date('2027-01-02T00:00Z'),
      ...fields,
    });
    await batch.commit();
    return { params: { projectId, eventId: id } };
  }

  async function fetchInbox(userId) {
    return (await database.collection(`users/${userId}/inbox`).get()).docs.map(readRecord);
  }

  return {
    ...driver,
    seedUser,
    seedDevice,
    seedProject,
    seedEvent,
    fetchInbox,
    listDeliveries: (userId) => deliveries.filter((delivery) => delivery.userId === userId),
  };
}
