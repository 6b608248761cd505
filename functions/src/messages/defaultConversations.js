import {
  getAnnouncementsId,
  getGeneralChannelId,
  getProjectThreadId,
} from '../../../domain/conversations.js';
import { getConversationRef, writeConversation } from './conversationDocuments.js';

/** Adds the conversations that every project starts with to `writer`. */
export function writeDefaultConversations(writer, projectRef, { createdBy, createdAt }) {
  const titlesById = {
    [getAnnouncementsId(projectRef.id)]: 'Announcements',
    [getGeneralChannelId(projectRef.id)]: 'general',
    [getProjectThreadId(projectRef.id)]: 'Project thread',
  };
  for (const [conversationId, title] of Object.entries(titlesById)) {
    const conversationRef = getConversationRef(projectRef.firestore, conversationId);
    writeConversation(writer, conversationRef, { title, createdBy, createdAt });
  }
}
