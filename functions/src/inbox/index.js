import { PUSH_SECRETS } from '../push/settings.js';
import { fanOutEvent, refreshInboxEntries } from './fanOutEvent.js';

const EVENT_DOCUMENT = 'projects/{projectId}/events/{eventId}';

export const inboxFunctions = {
  fanOutEvent: {
    type: 'documentCreated',
    document: EVENT_DOCUMENT,
    handler: fanOutEvent,
    secrets: PUSH_SECRETS,
  },
  refreshInboxEntries: {
    type: 'documentUpdated',
    document: EVENT_DOCUMENT,
    handler: refreshInboxEntries,
  },
};
