import { PUSH_SECRETS } from '../push/settings.js';
import { fanOutEvent } from './fanOutEvent.js';

export const inboxFunctions = {
  fanOutEvent: {
    type: 'documentCreated',
    document: 'projects/{projectId}/events/{eventId}',
    handler: fanOutEvent,
    secrets: PUSH_SECRETS,
  },
};
