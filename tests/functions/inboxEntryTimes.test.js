import { formatUserToken } from '../../domain/text.js';
import { fanOutEvent } from '../../functions/src/inbox/fanOutEvent.js';
import { countNewInboxEntries } from '../../functions/src/inbox/inboxEntries.js';
import { createIsolatedMessageServer } from '../support/isolatedMessageServer.js';

const CREATION_TIME = new Date('2027-01-02T00:00:00Z');
const VISIT_TIME = new Date('2027-01-02T00:00:03Z');

const server = createIsolatedMessageServer();
let team;

beforeEach(async () => {
  team = await server.seedTeam();
});

async function createEventTrigger() {
  const triggerEvent = await server.seedEvent(team.projectId, { createdAt: CREATION_TIME });
  return () => fanOutEvent(server.dependencies, triggerEvent);
}

async function createMentionTrigger() {
  const body = `${formatUserToken(team.readerId)} please review`;
  const triggerEvent = await server.createMessage({ ...team, body, createdAt: CREATION_TIME });
  return () => server.runMessageTrigger(triggerEvent);
}

function visitInbox() {
  return server.database.doc(`users/${team.readerId}`).update({ lastSeenAt: VISIT_TIME });
}

function countNewEntries() {
  return countNewInboxEntries(server.database, { userId: team.readerId, lastSeenAt: VISIT_TIME });
}

describe.each([
  ['a project event', createEventTrigger],
  ['a mention', createMentionTrigger],
])('the Inbox entry of %s', (description, createTrigger) => {
  test('is new if it is written after the reader’s visit', async () => {
    const runTrigger = await createTrigger();
    await visitInbox();

    await runTrigger();

    expect(await countNewEntries()).toBe(1);
  });

  test('stays seen when its trigger is repeated', async () => {
    const runTrigger = await createTrigger();
    await runTrigger();
    await visitInbox();

    await runTrigger();

    expect(await countNewEntries()).toBe(0);
  });
});
