import { buildBodyFields, DELETED_MESSAGE_FIELDS } from '../../domain/messages.js';
import { createIsolatedMessageServer } from '../support/isolatedMessageServer.js';

const server = createIsolatedMessageServer();
let team;

beforeEach(async () => {
  team = await server.seedTeam();
});

describe('the preview', () => {
  async function fetchPreview() {
    return (await server.fetchConversation(team.conversationId)).lastMessage.preview;
  }

  test('is the latest message when handlers run twice and concurrently', async () => {
    const firstEvent = await server.createMessage({ ...team, createdAt: new Date('2027-01-02') });
    const latestEvent = await server.createMessage({
      ...team,
      body: 'Latest',
      createdAt: new Date('2027-01-03'),
    });

    await server.runTriggersTwice([latestEvent, firstEvent]);

    expect(await fetchPreview()).toBe('Latest');
  });

  test('follows an edit', async () => {
    await server.deliverUpdate(await server.deliverMessage(team), buildBodyFields('Edited'));

    expect(await fetchPreview()).toBe('Edited');
  });

  test('returns to the previous message after a deletion', async () => {
    await server.deliverMessage({ ...team, body: 'First' });

    await server.deliverUpdate(await server.deliverMessage(team), DELETED_MESSAGE_FIELDS);

    expect(await fetchPreview()).toBe('First');
  });
});

test('a reply count counts each reply once when handlers run twice and concurrently', async () => {
  const parent = await server.deliverMessage(team);
  const reply = { ...team, replyToId: parent.id };
  const events = await Promise.all([reply, reply].map(server.createMessage));

  await server.runTriggersTwice(events);

  expect((await parent.get()).get('replyCount')).toBe(2);
});
