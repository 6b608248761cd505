// FAULT_WRITE_COUNT and FAULT_SEED select a longer or another run.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import * as fc from 'fast-check';
import { addMember, createRecord } from '../../dev/projectActions.js';
import { createIsolatedDatabase } from '../../dev/server/isolatedDatabase.js';
import { createServerDriver } from '../../dev/server/serverDriver.js';
import { calculateBurndown } from '../../domain/burndown.js';
import { pickFields, sumNumbers } from '../../domain/collections.js';
import { getGeneralChannelId } from '../../domain/conversations.js';
import { backlogItemType, ITEM_STATUSES } from '../../domain/records/backlogItem.js';
import { readRecord } from '../../functions/src/common/documents.js';
import { fanOutEvent } from '../../functions/src/inbox/fanOutEvent.js';
import { handleMessageWrite } from '../../functions/src/messages/handleMessageWrite.js';
import { buildNewMessageEntry } from '../../src/store/messageEntries.js';
import { buildMutationEntry } from '../../src/store/mutationEntry.js';
import { waitForState } from '../../src/store/observeState.js';
import { enqueueWrite, selectQueueEntries } from '../../src/store/slices/queue.js';
import { createTestProject, getTestDate, TEST_TIMEZONE } from '../support/clients.js';
import { startFaultyDevice } from '../support/faultyDevice.js';
import { loadRules } from '../support/rules.js';

const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 1000);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = WRITE_COUNT * 600;
const WRITES_PER_ROUND = 50;
const REPEAT_INTERVAL = 5;
const COMPARED_FIELDS = ['id', 'points', 'status', 'sprintId'];

function chooseByWeight(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

const STEPS = fc.sample(
  fc.record({
    deviceIndex: fc.nat(2),
    action: chooseByWeight({ create: 25, update: 55, delete: 8, send: 12 }),
    fault: chooseByWeight({ none: 88, disconnect: 3, reconnect: 4, restart: 3, loseReply: 2 }),
    itemIndex: fc.nat(1000),
    points: fc.nat(13),
    status: fc.constantFrom(...ITEM_STATUSES),
    sprintId: fc.constantFrom('sprint', null),
  }),
  { seed: SEED, numRuns: WRITE_COUNT, unbiased: true },
);

const { firebaseProjectId, database } = createIsolatedDatabase();
const driver = createServerDriver({ database });
const project = { id: 'checkout', timezone: TEST_TIMEZONE };
const conversationId = getGeneralChannelId(project.id);
// Each device edits only its own items, so the expected result does not depend on timing.
const devices = [];

async function fetchCollection(query) {
  return (await query.get()).docs.map(readRecord);
}

function fetchProjectRecords(collectionName) {
  return fetchCollection(database.collection(`projects/${project.id}/${collectionName}`));
}

async function startTeam() {
  await (await loadRules(firebaseProjectId)).cleanup();
  const userIds = await Promise.all(
    ['Ana', 'Jonas', 'Mina'].map((displayName) => driver.createUser({ displayName })),
  );
  const [manager, ...engineers] = userIds.map((userId) => driver.createClient(userId));
  await createTestProject({ manager, projectId: project.id });
  for (const engineer of engineers) await addMember(manager, project.id, engineer, 'engineer');
  await createRecord(manager, project.id, 'sprints', {
    id: 'sprint',
    name: 'Sprint 1',
    startDate: getTestDate(),
    endDate: getTestDate(13),
  });
  await manager.callFunction('startSprint', { projectId: project.id, sprintId: 'sprint' });

  for (const client of [manager, ...engineers]) {
    const lostReplies = [];
    const device = await startFaultyDevice({
      firebaseProjectId,
      client,
      shouldLoseReply: () => lostReplies.pop(),
    });
    devices.push({ ...device, lostReplies, expectedItems: new Map(), expectedBodies: [] });
  }
}

function buildQueueEntry(device, { action, itemIndex, points, status, sprintId }, id) {
  const origin = { id, userId: device.userId, time: Date.now() };
  if (action === 'send') {
    device.expectedBodies.push(id);
    return buildNewMessageEntry(origin, { conversationId, body: id });
  }

  const items = [...device.expectedItems.values()];
  const before = action === 'create' ? null : (items[itemIndex % items.length] ?? null);
  const fields = before && action === 'delete' ? null : { title: id, points, status, sprintId };
  const entry = buildMutationEntry(backlogItemType, {
    ...origin,
    project,
    recordId: before?.id ?? id,
    before,
    fields,
  });
  device.expectedItems.delete(entry.recordId);
  if (entry.record) device.expectedItems.set(entry.recordId, entry.record);
  return entry;
}

const FAULTS = {
  none: yieldToEventLoop,
  disconnect: (device) => device.setIsOnline(false),
  reconnect: (device) => device.setIsOnline(true),
  restart: (device) => device.restartRuntime(),
  loseReply: (device) => device.lostReplies.push(true),
};

function drainQueue(device) {
  device.setIsOnline(true);
  return waitForState(
    device.getStore(),
    (state) => selectQueueEntries(state).every(({ status }) => status !== 'pending'),
    TIMEOUT_MS,
  );
}

function appendRepeats(deliveries) {
  return [...deliveries, ...deliveries.filter((delivery, index) => index % REPEAT_INTERVAL === 0)];
}

/** Runs the triggers in the order of document ids instead of the order of the writes, some twice. */
async function runTriggers() {
  const messages = await database.collection(`conversations/${conversationId}/messages`).get();
  const events = await fetchProjectRecords('events');
  for (const after of appendRepeats(messages.docs)) {
    await handleMessageWrite(driver.dependencies, { data: { before: { exists: false }, after } });
  }
  for (const { id: eventId } of appendRepeats(events)) {
    await fanOutEvent(driver.dependencies, { params: { projectId: project.id, eventId } });
  }
}

function recountPoints(items) {
  const doneItems = items.filter(({ status }) => status === 'done');
  return {
    totalPoints: sumNumbers(items.map(({ points }) => points)),
    donePoints: sumNumbers(doneItems.map(({ points }) => points)),
  };
}

function indexComparedFields(items) {
  return Object.fromEntries(items.map((item) => [item.id, pickFields(item, COMPARED_FIELDS)]));
}

describe(`after ${WRITE_COUNT} writes through disconnects, restarts, lost replies and repeated triggers`, () => {
  let storedItems;

  beforeAll(async () => {
    await startTeam();
    for (const [index, step] of STEPS.entries()) {
      const device = devices[step.deviceIndex];
      device.getStore().dispatch(enqueueWrite(buildQueueEntry(device, step, `write-${index}`)));
      await FAULTS[step.fault](device);
      if (index % WRITES_PER_ROUND === 0) await Promise.all(devices.map(drainQueue));
    }
    await Promise.all(devices.map(drainQueue));
    await runTriggers();
    storedItems = await fetchProjectRecords('backlogItems');
  }, TIMEOUT_MS);
  afterAll(() => Promise.all(devices.map((device) => device.stopDevice())));

  test('every queue is empty', () => {
    expect(devices.flatMap((device) => selectQueueEntries(device.getStore().getState()))).toEqual(
      [],
    );
  });

  test('the stored items are the ones that the devices wrote', () => {
    const expectedItems = devices.flatMap((device) => [...device.expectedItems.values()]);

    expect(indexComparedFields(storedItems)).toEqual(indexComparedFields(expectedItems));
  });

  test('no two items share a number', () => {
    expect(new Set(storedItems.map(({ number }) => number)).size).toBe(storedItems.length);
  });

  test('the summary equals a recount', async () => {
    expect(await fetchProjectRecords('summaries')).toMatchObject([
      { ...recountPoints(storedItems), recordCounts: { backlogItems: storedItems.length } },
    ]);
  });

  test('the burndown equals a recount', async () => {
    const [sprint] = await fetchProjectRecords('sprints');
    const { totalPoints, donePoints } = recountPoints(
      storedItems.filter(({ sprintId }) => sprintId),
    );

    expect(calculateBurndown(sprint, getTestDate()).remainingPoints).toBe(totalPoints - donePoints);
  });

  test('each author’s messages are stored once and in order', async () => {
    const messages = await fetchCollection(
      database.collection(`conversations/${conversationId}/messages`).orderBy('createdAt'),
    );
    const listBodies = ({ userId }) =>
      messages.filter(({ authorId }) => authorId === userId).map(({ body }) => body);

    expect(devices.map(listBodies)).toEqual(devices.map(({ expectedBodies }) => expectedBodies));
  });

  test('the unread count equals the others’ messages, up to its cap of 200', async () => {
    const [reader, ...authors] = devices;
    const sentCount = authors.flatMap(({ expectedBodies }) => expectedBodies).length;

    expect(
      await fetchCollection(database.collection(`users/${reader.userId}/unreadCounts`)),
    ).toMatchObject([{ count: Math.min(sentCount, 200) }]);
  });

  test('an Inbox holds each event once', async () => {
    const entries = await fetchCollection(database.collection(`users/${devices[0].userId}/inbox`));

    expect(entries.length).toBe((await fetchProjectRecords('events')).length);
  });
});
