import { getChangeRequestThreadId } from '../../domain/conversations.js';
import { handleChangeRequestWrite } from '../../functions/src/changeRequests/handleChangeRequestWrite.js';
import { createTestProject } from '../support/clients.js';
import { createIsolatedDriver } from '../support/isolatedDriver.js';

const CHANGE_REQUEST_ID = 'add-provider';
const PROPOSAL = { title: 'Add a provider', proposerId: 'mina', status: 'open' };

const driver = createIsolatedDriver();
const { database } = driver;

let manager;
let projectId;

beforeAll(async () => {
  manager = driver.createClient(await driver.createUser({ displayName: 'Ana Manager' }));
});

async function createProject() {
  ({ projectId } = await createTestProject({ manager }));
}

/** Merges `fields` into the request, and returns the trigger event of that write. */
async function writeRequest(fields) {
  const requestRef = database.doc(`projects/${projectId}/changeRequests/${CHANGE_REQUEST_ID}`);
  const before = await requestRef.get();
  await requestRef.set({ ...fields, updatedAt: new Date() }, { merge: true });
  return {
    params: { projectId, changeRequestId: CHANGE_REQUEST_ID },
    data: { before, after: await requestRef.get() },
  };
}

function runTrigger(triggerEvent) {
  return handleChangeRequestWrite(driver.dependencies, triggerEvent);
}

async function fetchEvents(kind) {
  const { docs } = await database.collection(`projects/${projectId}/events`).get();
  return docs.map((snapshot) => snapshot.data()).filter((event) => event.kind === kind);
}

async function fetchOpenCounts() {
  const summary = await database.doc(`projects/${projectId}/summaries/overview`).get();
  return summary.get('openChangeRequestCounts');
}

async function fetchThread() {
  const threadId = getChangeRequestThreadId(projectId, CHANGE_REQUEST_ID);
  return (await database.doc(`conversations/${threadId}`).get()).data();
}

describe('a proposal, delivered twice concurrently,', () => {
  beforeAll(async () => {
    await createProject();
    const proposalEvent = await writeRequest(PROPOSAL);
    await Promise.all([runTrigger(proposalEvent), runTrigger(proposalEvent)]);
  });

  test('writes one event for the managers', async () => {
    expect(await fetchEvents('changeRequest.opened')).toMatchObject([
      { detail: 'Add a provider', actorId: 'mina', recipientRoles: ['manager'] },
    ]);
  });

  test('is counted once', async () => {
    expect(await fetchOpenCounts()).toEqual({ mina: 1 });
  });

  test('creates its thread', async () => {
    expect(await fetchThread()).toMatchObject({ kind: 'thread', title: 'Add a provider' });
  });
});

describe('a withdrawal, delivered before its proposal,', () => {
  beforeAll(async () => {
    await createProject();
    const proposalEvent = await writeRequest(PROPOSAL);
    await runTrigger(await writeRequest({ status: 'withdrawn' }));
    await runTrigger(proposalEvent);
  });

  test('leaves no open request in the count', async () => {
    expect(await fetchOpenCounts()).toEqual({});
  });

  test('writes an event with no push recipients', async () => {
    expect(await fetchEvents('changeRequest.withdrawn')).toMatchObject([
      { recipientIds: [], recipientRoles: [] },
    ]);
  });
});

test('a new title renames the thread', async () => {
  await createProject();
  await runTrigger(await writeRequest(PROPOSAL));

  await runTrigger(await writeRequest({ title: 'Add two providers' }));

  expect((await fetchThread()).title).toBe('Add two providers');
});

test('a proposal delivered after its edit does not restore the thread’s old title', async () => {
  await createProject();
  const proposalEvent = await writeRequest(PROPOSAL);
  await runTrigger(await writeRequest({ title: 'Add two providers' }));

  await runTrigger(proposalEvent);

  expect((await fetchThread()).title).toBe('Add two providers');
});

test('nothing is written for a project that no longer exists', async () => {
  await createProject();
  const proposalEvent = await writeRequest(PROPOSAL);
  const projectRef = database.doc(`projects/${projectId}`);
  await database.recursiveDelete(projectRef);

  await runTrigger(proposalEvent);

  expect(await projectRef.listCollections()).toEqual([]);
});
