import {
  getAnnouncementsId,
  getChangeRequestThreadId,
  getChannelId,
  getGeneralChannelId,
} from '../../../domain/conversations.js';
import { pressButtons } from '../../browser.js';
import { DEMO_PROJECTS } from '../../demo/projects.js';
import { DEMO_USERS, EMPTY_PROJECT_USER, NO_PROJECT_USER } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

const PROJECT_ID = DEMO_PROJECTS.checkout.id;
const GENERAL_PATH = `conversation/${getGeneralChannelId(PROJECT_ID)}`;
const DIRECT_PATH = `conversation?recipientId=${DEMO_USERS.mina.id}`;
const NEW_DIRECT_PATH = `conversation?recipientId=${DEMO_USERS.theo.id}`;
const THREAD_PATH = `${GENERAL_PATH}/thread/demo-thread`;
const DESIGN_PATH = `conversation/${getChannelId(PROJECT_ID, 'design')}`;

function typeMessage(text, ...buttonNames) {
  return async (page) => {
    await page.getByRole('textbox').fill(text);
    await pressButtons(...buttonNames)(page);
  };
}

/** Fails the call that would create the conversation, so that nothing is saved. */
async function sendRejectedMessage(page) {
  await page.route('**/api-ensureConversation', (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  await typeMessage('Do you have a minute to go over the budget?', 'Send')(page);
  await page.getByText(/^Not sent/).waitFor();
}

async function reviewRejectedMessage(page) {
  await sendRejectedMessage(page);
  await pressButtons('Back', 'Review')(page);
}

async function typeDirectDraft(page) {
  await typeMessage('Do you have a minute?', 'Back')(page);
  await page.getByRole('radio', { name: 'Direct' }).click();
}

function listPhoneScenes(path, stepsByName) {
  return Object.entries(stepsByName).map(([name, prepare]) => ({
    name,
    path,
    prepare,
    isPhoneOnly: true,
  }));
}

export const MESSAGE_SCENES = [
  { name: 'messages', path: 'messages' },
  ...listStateScenes({ name: 'messages', path: 'messages', collectionName: 'conversations' }),
  { name: 'messages-no-project', path: 'messages', user: NO_PROJECT_USER, isPhoneOnly: true },
  { name: 'messages-direct', path: 'messages?filter=direct', isPhoneOnly: true },
  {
    name: 'messages-all-read',
    path: 'messages?filter=unread',
    user: EMPTY_PROJECT_USER,
    isPhoneOnly: true,
  },
  { name: 'new-message', path: 'messages/new' },
  ...listStateScenes({
    name: 'new-message',
    path: 'messages/new',
    collectionName: 'directories',
  }),
  ...listPhoneScenes('messages/new', {
    'new-message-no-match': (page) => page.getByPlaceholder('Search people').fill('Quentin'),
  }),
  { name: 'new-channel', path: 'messages/new-channel' },
  { name: 'rename-channel', path: `${DESIGN_PATH}/rename` },
  { name: 'conversation', path: GENERAL_PATH },
  ...listStateScenes({
    name: 'conversation',
    path: GENERAL_PATH,
    collectionName: 'messages',
    hasEmptyState: false,
  }),
  {
    name: 'conversation-pending',
    path: GENERAL_PATH,
    isOffline: true,
    prepare: typeMessage('On the train. I’ll check in ten minutes.', 'Send'),
  },
  {
    name: 'conversation-actions',
    path: GENERAL_PATH,
    prepare: pressButtons(/^Saved cards are on/),
  },
  { name: 'conversation-menu', path: DESIGN_PATH, prepare: pressButtons('Conversation menu') },
  ...listPhoneScenes(GENERAL_PATH, {
    'conversation-mention': typeMessage('Over to you, @'),
    'conversation-mention-picker': pressButtons('Mention someone'),
    'conversation-too-long': typeMessage('This message goes on. '.repeat(190)),
    'conversation-own-actions': pressButtons(/^Thanks, I’ll add/),
    'conversation-edit': pressButtons(/^Thanks, I’ll add/, 'Edit message'),
    'conversation-delete': pressButtons(/^Thanks, I’ll add/, 'Delete message'),
  }),
  ...listPhoneScenes(NEW_DIRECT_PATH, {
    'conversation-rejected': sendRejectedMessage,
    'messages-unsent': reviewRejectedMessage,
    'messages-first-draft': typeDirectDraft,
  }),
  ...listPhoneScenes(DESIGN_PATH, {
    'conversation-archive': pressButtons('Conversation menu', 'Archive channel'),
  }),
  ...listPhoneScenes(DIRECT_PATH, { 'messages-draft': typeDirectDraft }),
  {
    name: 'conversation-archived',
    path: `conversation/${getChannelId(PROJECT_ID, 'kickoff')}`,
    isPhoneOnly: true,
  },
  { name: 'conversation-direct', path: DIRECT_PATH },
  {
    name: 'conversation-empty',
    path: NEW_DIRECT_PATH,
    isPhoneOnly: true,
  },
  {
    name: 'conversation-comments',
    path: `conversation/${getChangeRequestThreadId(PROJECT_ID, 'demo-change-request')}`,
  },
  {
    name: 'conversation-read-only',
    path: `conversation/${getAnnouncementsId(PROJECT_ID)}`,
    user: DEMO_USERS.sara,
  },
  { name: 'message-thread', path: THREAD_PATH },
  ...listStateScenes({
    name: 'message-thread',
    path: THREAD_PATH,
    collectionName: 'messages',
    hasEmptyState: false,
  }),
  { name: 'project-thread', path: `project-thread?projectId=${PROJECT_ID}` },
];
