import { createSelector } from '@reduxjs/toolkit';
import { getStreamId } from '../../domain/conversations.js';
import { selectDrafts } from './slices/drafts.js';

const DRAFT_KEY_PREFIX = 'messages/';

export function getMessageDraftKey(stream) {
  return `${DRAFT_KEY_PREFIX}${getStreamId(stream)}`;
}

/** Selects the ids of the streams whose draft holds more than whitespace. */
export const selectDraftStreamIds = createSelector(selectDrafts, (drafts) =>
  Object.keys(drafts)
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX) && drafts[key].text.trim() !== '')
    .map((key) => key.slice(DRAFT_KEY_PREFIX.length)),
);
