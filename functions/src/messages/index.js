import { boolean, object } from 'yup';
import {
  channelSchema,
  conversationIdSchema,
  projectChannelSchema,
} from '../../../domain/conversations.js';
import { idSchema } from '../../../domain/validation.js';
import { PUSH_SECRETS } from '../push/settings.js';
import { createChannel, renameChannel, setChannelArchived } from './channels.js';
import { ensureConversation } from './ensureConversation.js';
import { handleMessageWrite } from './handleMessageWrite.js';
import { handleReadMarkWrite } from './handleReadMarkWrite.js';

export const messageFunctions = {
  createChannel: {
    type: 'callable',
    schema: projectChannelSchema.shape({ channelKey: idSchema }),
    handler: createChannel,
  },
  renameChannel: {
    type: 'callable',
    schema: channelSchema.shape({ conversationId: conversationIdSchema }),
    handler: renameChannel,
  },
  setChannelArchived: {
    type: 'callable',
    schema: object({ conversationId: conversationIdSchema, isArchived: boolean().required() }),
    handler: setChannelArchived,
  },
  ensureConversation: {
    type: 'callable',
    schema: object({ conversationId: conversationIdSchema }),
    handler: ensureConversation,
  },
  handleMessageWrite: {
    type: 'documentWritten',
    document: 'conversations/{conversationId}/messages/{messageId}',
    handler: handleMessageWrite,
    secrets: PUSH_SECRETS,
    isLatencySensitive: true,
  },
  handleReadMarkWrite: {
    type: 'documentWritten',
    document: 'users/{userId}/readMarks/{streamId}',
    handler: handleReadMarkWrite,
    secrets: PUSH_SECRETS,
  },
};
