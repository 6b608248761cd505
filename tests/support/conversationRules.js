import { serverTimestamp } from 'firebase/firestore';
import { parseConversationId } from '../../domain/conversations.js';
import { buildMessageFields } from '../../domain/messages.js';
import { MEMBER_ACTORS, setUpRulesTest } from './rules.js';

export const CONVERSATION_IDS = {
  announcements: 'alpha~announcement~all',
  channel: 'alpha~channel~general',
  archivedChannel: 'alpha~channel~archived',
  projectThread: 'alpha~project~thread',
  changeRequestThread: 'alpha~change_request~first',
  direct: 'engineer~stakeholder',
  deletedUserDirect: 'deletedUser~engineer',
};

export const READERS_BY_CONVERSATION = {
  channel: MEMBER_ACTORS,
  direct: ['engineer', 'stakeholder'],
  deletedUserDirect: ['engineer'],
};

/** Like setUpRulesTest, with each conversation of CONVERSATION_IDS. */
export function setUpConversationRulesTest() {
  const context = setUpRulesTest();
  const conversations = Object.values(CONVERSATION_IDS).map((id) => [
    `conversations/${id}`,
    { ...parseConversationId(id), isArchived: id === CONVERSATION_IDS.archivedChannel },
  ]);
  beforeAll(() => context.seedDocuments(Object.fromEntries(conversations)));

  return context;
}

export function buildTestMessage(conversationId, authorId, fields) {
  return {
    ...buildMessageFields({ conversationId, authorId, body: 'Hello <@manager>' }),
    createdAt: serverTimestamp(),
    ...fields,
  };
}
