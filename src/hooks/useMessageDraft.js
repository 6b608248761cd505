import { getMessageDraftKey } from '../store/messageDrafts.js';
import { useDraft } from './useDraft.js';

export const EMPTY_MESSAGE_DRAFT = { text: '', selectedPeople: [] };

/** Returns `[draft, saveDraft]` for a stream's unsent `{ text, selectedPeople }`. */
export function useMessageDraft(stream) {
  const [draft, saveDraft] = useDraft(getMessageDraftKey(stream));
  return [
    draft ?? EMPTY_MESSAGE_DRAFT,
    (nextDraft) => saveDraft(nextDraft.text ? nextDraft : null),
  ];
}
