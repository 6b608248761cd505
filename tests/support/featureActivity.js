import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { createRecord } from '../../dev/projectActions.js';
import { changeRequestSchema } from '../../domain/changeRequests.js';
import {
  getAnnouncementsId,
  getDirectConversationId,
  getGeneralChannelId,
} from '../../domain/conversations.js';
import { formatUserToken } from '../../domain/text.js';
import { proposeChangeRequest } from '../../src/services/changeRequests.js';
import { sendQueuedMessage } from '../../src/services/messages.js';
import { buildMessageQuery } from '../../src/services/queries/messages.js';
import { markStreamRead } from '../../src/services/readMarks.js';
import { buildReactionEntry } from '../../src/store/messageEntries.js';
import { getTestDate } from './clients.js';
import { uploadTestImage } from './images.js';
import { createEntryOrigin, postMessage } from './messages.js';

// Each function takes `{ projectId, user, teammate }`: a project and the clients of two managers.

async function approveChangeRequest(projectId, id, { proposer, approver }) {
  const fields = changeRequestSchema.cast({ title: 'Add a provider' });
  await proposeChangeRequest(
    proposer.database,
    { id, projectId, proposerId: proposer.userId },
    fields,
  );
  await approver.callFunction('decideChangeRequest', {
    projectId,
    changeRequestId: id,
    revision: 1,
    status: 'approved',
  });
}

/** Makes `user` an assignee, proposer, approver, reporter, doc editor and direct-message partner. */
export function createAttributedWork({ projectId, user, teammate }) {
  const item = { id: 'item', title: 'Cards', status: 'done', assigneeId: user.userId };
  const directId = getDirectConversationId(user.userId, teammate.userId);
  return Promise.all([
    createRecord(teammate, projectId, 'backlogItems', item),
    approveChangeRequest(projectId, 'proposed', { proposer: user, approver: teammate }),
    approveChangeRequest(projectId, 'approved', { proposer: teammate, approver: user }),
    createRecord(user, projectId, 'bugs', { id: 'bug', title: 'Tax is off' }),
    createRecord(user, projectId, 'docs', { id: 'doc', title: 'Runbook', body: 'Restart it.' }),
    postMessage(user, directId, 'About the tax', { createsConversation: true }),
  ]);
}

async function createOtherRecords({ projectId, user }) {
  const date = getTestDate();
  const imageId = await uploadTestImage(user, projectId);
  const fieldsByCollection = {
    backlogItems: { title: 'Receipts', assigneeId: user.userId },
    checklists: { id: 'checklist', title: 'Release' },
    checklistItems: { checklistId: 'checklist', text: 'Pay by card', checked: true },
    designItems: { title: 'Pay sheet', imageId },
    milestones: { title: 'Beta', dueDate: date },
    reportNotes: { periodId: 'week', text: 'On schedule.' },
    risks: { title: 'Outage' },
    spend: { date, amountMinor: 500, category: 'Hosting' },
    sprints: { id: 'sprint', name: 'Sprint 1', startDate: date, endDate: date },
  };
  for (const [collectionName, fields] of Object.entries(fieldsByCollection)) {
    await createRecord(user, projectId, collectionName, fields);
  }
  await user.callFunction('startSprint', { projectId, sprintId: 'sprint' });
  await user.callFunction('createInvite', { projectId, role: 'engineer' });
  await user.callFunction('importRecords', {
    projectId,
    collectionName: 'backlogItems',
    rows: [{ sourceKey: 'row-1', fields: { title: 'Imported' } }],
  });
  await postRunRecord(await createPipeline(user, projectId), {
    number: 1,
    status: 'failed',
    log: 'ERROR: failed',
  });
}

async function exchangeMessages({ projectId, user, teammate }) {
  const conversationId = getGeneralChannelId(projectId);
  await postMessage(user, getAnnouncementsId(projectId), 'Code freeze');
  const messageId = await postMessage(
    teammate,
    conversationId,
    `${formatUserToken(user.userId)} ready?`,
  );
  await postMessage(user, conversationId, 'Ready', { replyToId: messageId });

  const [message] = await user.database.fetchDocuments(
    buildMessageQuery(conversationId, messageId),
  );
  const reaction = { message, emoji: '👍', isSelected: true };
  await sendQueuedMessage(user, buildReactionEntry(createEntryOrigin(user), reaction));
  await markStreamRead(user, {
    userId: user.userId,
    conversationId,
    messageTime: message.createdAt,
  });
}

export async function exerciseEveryFeature(team) {
  await createAttributedWork(team);
  await createOtherRecords(team);
  await exchangeMessages(team);
}
