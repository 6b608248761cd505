import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDraft, setDraft } from '../store/slices/drafts.js';

/**
 * Like useState, but the value survives a restart; null or '' removes it. A `draftKey` that
 * contains a project's id is removed when the user leaves that project.
 */
export function useDraft(draftKey) {
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, draftKey));
  const saveDraft = useCallback(
    (value) => dispatch(setDraft({ draftKey, value })),
    [dispatch, draftKey],
  );
  return [draft, saveDraft];
}
