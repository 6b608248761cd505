import { DELETED_MESSAGE_FIELDS } from '../../domain/messages.js';
import { formatUserToken } from '../../domain/text.js';
import { createIsolatedMessageServer } from '../support/isolatedMessageServer.js';

const server = createIsolatedMessageServer();
let team;

beforeEach(async () => {
  team = await server.seedTeam();
});

function fetchReaderCounts() {
  return server.fetchUnreadCounts(team.readerId);
}

function getTestTime(second) {
  return new Date(Date.UTC(2027, 0, 2, 0, 0, second));
}

/** Creates one message at each of `seconds`, and returns their events. */
function createMessages(seconds) {
  return Promise.all(
    seconds.map((second) =>
      server.createMessage({
        ...team,
        createdAt: getTestTime(second),
      }),
    ),
  );
}

describe('unread counts', () => {
  test('count a teammate’s messages and mentions', async () => {
    await server.deliverMessage(team);
    await server.deliverMessage({ ...team, body: formatUserToken(team.readerId) });

    expect(await fetchReaderCounts()).toMatchObject([
      { id: team.conversationId, count: 2, mentionCount: 1 },
    ]);
  });

  test('leave out the reader’s own messages', async () => {
    await server.deliverMessage({ ...team, authorId: team.readerId });

    expect(await fetchReaderCounts()).toEqual([]);
  });

  test('leave out messages sent before the reader joined', async () => {
    await server.deliverMessage({ ...team, createdAt: new Date('2020-01-01') });

    expect(await fetchReaderCounts()).toEqual([]);
  });

  test('count each message once when handlers run twice and concurrently', async () => {
    await server.runTriggersTwice(await createMessages([1, 2]));

    expect(await fetchReaderCounts()).toMatchObject([{ count: 2 }]);
  });

  test('agree with a read mark that is written while handlers run', async () => {
    const events = await createMessages([1, 2, 3]);

    await Promise.all([
      ...events.map(server.runMessageTrigger),
      server.deliverReadMark(team, { lastReadAt: getTestTime(2) }),
    ]);

    expect(await fetchReaderCounts()).toMatchObject([{ count: 1 }]);
  });

  test('stay cleared when a handler is repeated after the read', async () => {
    const [event] = await createMessages([1]);
    await server.runMessageTrigger(event);
    await server.deliverReadMark(team, { lastReadAt: getTestTime(1) });

    await server.runMessageTrigger(event);

    expect(await fetchReaderCounts()).toEqual([]);
  });

  test('drop a deleted message', async () => {
    await server.deliverUpdate(await server.deliverMessage(team), DELETED_MESSAGE_FIELDS);

    expect(await fetchReaderCounts()).toEqual([]);
  });

  test('ignore a message whose deletion was handled before its creation', async () => {
    const event = await server.createMessage(team);
    await server.deliverUpdate(event.data.after.ref, DELETED_MESSAGE_FIELDS);

    await server.runMessageTrigger(event);

    expect(await fetchReaderCounts()).toEqual([]);
  });

  test('keep a reply unread when its conversation is read', async () => {
    const parent = await server.deliverMessage(team);
    await server.deliverMessage({ ...team, replyToId: parent.id });

    await server.deliverReadMark(team, { lastReadAt: new Date() });

    expect(await fetchReaderCounts()).toMatchObject([{ threadMessageId: parent.id, count: 1 }]);
  });

  test('are not created for a deleted conversation', async () => {
    const event = await server.createMessage(team);
    await server.database.doc(`conversations/${team.conversationId}`).delete();

    await server.runMessageTrigger(event);

    expect(await fetchReaderCounts()).toEqual([]);
  });
});
