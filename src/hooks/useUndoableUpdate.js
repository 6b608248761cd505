import { pickFields } from '../../domain/collections.js';
import { playSelectionHaptic } from '../utils/haptics.js';
import { useRecordMutations } from './useRecordMutations.js';
import { useToast } from './useToast.js';

/** Returns `updateWithUndo(record, fields, message)`, for edits that take a single tap. */
export function useUndoableUpdate(recordType) {
  const { updateRecord } = useRecordMutations(recordType);
  const showToast = useToast();

  return function updateWithUndo(record, fields, message) {
    playSelectionHaptic();
    updateRecord(record, fields);
    showToast({
      message,
      actionLabel: 'Undo',
      onAction: () =>
        updateRecord({ ...record, ...fields }, pickFields(record, Object.keys(fields))),
    });
  };
}
