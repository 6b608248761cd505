import { fanOutEvent, refreshInboxEntries } from '../../functions/src/inbox/fanOutEvent.js';
import { removeProjectInboxEntries } from '../../functions/src/inbox/inboxEntries.js';
import { createIsolatedInboxServer } from '../support/isolatedInboxServer.js';

const { database, dependencies, seedUser, seedProject, seedEvent, fetchInbox, listDeliveries } =
  createIsolatedInboxServer();

let manager;
let engineer;
let projectId;

beforeEach(async () => {
  [manager, engineer] = await Promise.all([seedUser({ displayName: 'Ana Ruiz' }), seedUser()]);
  projectId = await seedProject([{ ...manager, role: 'manager' }, engineer]);
});

async function publishEvent(fields, eventProjectId = projectId) {
  await fanOutEvent(dependencies, await seedEvent(eventProjectId, fields));
}

async function removeMember(userId) {
  await database.doc(`projects/${projectId}/memberships/${userId}`).delete();
  await removeProjectInboxEntries(database, { projectId, userId });
}

function updateEvent({ params }, fields) {
  return database.doc(`projects/${projectId}/events/${params.eventId}`).update(fields);
}

describe('Inbox entries', () => {
  test('a member whom the event does not concern gets an entry and no push', async () => {
    await publishEvent({ actorId: manager.id, detail: 'Outage' });

    expect(await fetchInbox(engineer.id)).toMatchObject([
      { projectId, detail: 'Outage', isRecipient: false, isOwnAction: false },
    ]);
    expect(listDeliveries(engineer.id)).toEqual([]);
  });

  test('the actor’s entry is marked as their own action', async () => {
    await publishEvent({ actorId: manager.id });

    expect(await fetchInbox(manager.id)).toMatchObject([{ isOwnAction: true }]);
  });

  test('the entry of a member with a listed role is marked as concerning them', async () => {
    await publishEvent({ recipientRoles: ['manager'] });

    expect(await fetchInbox(manager.id)).toMatchObject([{ isRecipient: true }]);
  });

  test('events of two projects can share an id', async () => {
    await publishEvent({ id: 'run-42' });
    await publishEvent({ id: 'run-42' }, await seedProject([engineer]));

    expect(await fetchInbox(engineer.id)).toHaveLength(2);
  });

  test('an event from before a member joined is left out', async () => {
    await publishEvent({ createdAt: new Date('2026-12-31T00:00Z') });

    expect(await fetchInbox(engineer.id)).toEqual([]);
  });

  test('a changed event updates its entries', async () => {
    const triggerEvent = await seedEvent(projectId);
    await fanOutEvent(dependencies, triggerEvent);
    await updateEvent(triggerEvent, { detail: 'FAIL cart/total.test.js' });

    await refreshInboxEntries(dependencies, triggerEvent);

    expect(await fetchInbox(engineer.id)).toMatchObject([{ detail: 'FAIL cart/total.test.js' }]);
  });
});

describe('pushes', () => {
  test('a recipient’s push has names, the project and the target', async () => {
    await publishEvent({
      summary: `<@${manager.id}> assigned CHK-1 to <@${engineer.id}>`,
      detail: 'Address autocomplete',
      targetType: 'backlogItem',
      targetId: 'item-1',
      recipientIds: [engineer.id],
    });

    expect(listDeliveries(engineer.id)[0].notification).toMatchObject({
      title: 'Ana Ruiz assigned CHK-1 to you',
      body: 'Address autocomplete · Checkout',
      target: { targetType: 'backlogItem', targetId: 'item-1', projectId },
    });
  });

  test('nobody is pushed for their own action', async () => {
    await publishEvent({ actorId: manager.id, recipientRoles: ['manager'] });

    expect(listDeliveries(manager.id)).toEqual([]);
  });

  test('concurrent and repeated triggers give one entry and one push', async () => {
    const triggerEvent = await seedEvent(projectId, { recipientIds: [engineer.id] });

    await Promise.all([1, 2, 3].map(() => fanOutEvent(dependencies, triggerEvent)));
    await fanOutEvent(dependencies, triggerEvent);

    expect(await fetchInbox(engineer.id)).toHaveLength(1);
    expect(listDeliveries(engineer.id)).toHaveLength(1);
  });
});

describe('after access ends', () => {
  test.each([
    ['the member is removed', () => removeMember(engineer.id)],
    ['the account is deleted', () => database.doc(`deletedUsers/${engineer.id}`).set({})],
    ['the project is deleted', () => database.doc(`projects/${projectId}`).delete()],
  ])('a late trigger delivers nothing once %s', async (description, endAccess) => {
    const triggerEvent = await seedEvent(projectId, { recipientIds: [engineer.id] });
    await endAccess();

    await fanOutEvent(dependencies, triggerEvent);

    expect(await fetchInbox(engineer.id)).toEqual([]);
    expect(listDeliveries(engineer.id)).toEqual([]);
  });

  test('a removal that races with triggers leaves no entry', async () => {
    const triggerEvents = await Promise.all([1, 2, 3].map(() => seedEvent(projectId)));

    await Promise.all([
      ...triggerEvents.map((triggerEvent) => fanOutEvent(dependencies, triggerEvent)),
      removeMember(engineer.id),
    ]);

    expect(await fetchInbox(engineer.id)).toEqual([]);
  });

  test('a removal keeps the entries of other projects', async () => {
    await publishEvent({ detail: 'Removed project' });
    await publishEvent({ detail: 'Other project' }, await seedProject([engineer]));

    await removeMember(engineer.id);

    expect(await fetchInbox(engineer.id)).toMatchObject([{ detail: 'Other project' }]);
  });

  test('a removal deletes more entries than one batch holds', async () => {
    const batch = database.batch();
    for (let index = 0; index < 501; index += 1) {
      batch.set(database.doc(`users/${engineer.id}/inbox/${index}`), { projectId });
    }
    await batch.commit();

    await removeMember(engineer.id);

    expect(await fetchInbox(engineer.id)).toEqual([]);
  });
});
