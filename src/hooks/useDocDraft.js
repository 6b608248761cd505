import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pickChangedFields, pickFields } from '../../domain/collections.js';
import { docType } from '../../domain/records/doc.js';
import { removeWrite, selectRejectedMutations } from '../store/slices/queue.js';
import { useCurrentProject } from './useCurrentProject.js';
import { useDraft } from './useDraft.js';

export function pickDocValues(doc) {
  return pickFields(doc, Object.keys(docType.schema.fields));
}

/**
 * The user's unsaved work on a doc, or on a new one without `docId`: the saved draft, or else the
 * edits that the server rejected. `values` is that work and `base` the version that it started
 * from; both are those of `openedDoc` when there is none.
 */
export function useDocDraft(docId, openedDoc) {
  const dispatch = useDispatch();
  const draftKey = `doc/${useCurrentProject().id}/${docId ?? 'new'}`;
  // Separate rows, so that a keystroke rewrites only one body.
  const [storedValues, storeValues] = useDraft(`${draftKey}/values`);
  const [storedBase, storeBase] = useDraft(`${draftKey}/base`);
  const [openedValues, setOpenedValues] = useState(() => pickDocValues(openedDoc));
  const rejectedEdits = useSelector(selectRejectedMutations).filter(
    ({ recordId, operation }) => recordId === docId && operation === 'update',
  );

  // Each queued edit builds on the one before it, and a draft on the last.
  const base = rejectedEdits[0]?.before ?? storedBase ?? openedValues;
  const values = storedValues ?? pickDocValues(rejectedEdits.at(-1)?.record ?? openedValues);

  function saveValues(nextValues) {
    const hasChanges = Object.keys(pickChangedFields(base, nextValues)).length > 0;
    storeBase(hasChanges ? base : null);
    storeValues(hasChanges ? nextValues : null);
  }

  /** Drops the unsaved work, and makes `doc` the base of any further work. */
  function resetDraft(doc) {
    setOpenedValues(pickDocValues(doc));
    storeBase(null);
    storeValues(null);
    rejectedEdits.forEach(({ id }) => dispatch(removeWrite(id)));
  }

  const hasUnsavedWork = storedValues !== null || rejectedEdits.length > 0;
  return { base, values, hasUnsavedWork, saveValues, resetDraft };
}
