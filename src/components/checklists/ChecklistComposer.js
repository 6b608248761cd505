import { useState } from 'react';
import { buildNewItems } from '../../../domain/checklists.js';
import { checklistItemType } from '../../../domain/records/checklistItem.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import ButtonBar from '../common/ButtonBar.js';
import Notice from '../common/Notice.js';
import ComposerField from '../messages/ComposerField.js';

/** Adds one item per typed or pasted line after `items`. */
export default function ChecklistComposer({ checklist, items }) {
  const { createRecord } = useRecordMutations(checklistItemType);
  const [draft, saveDraft] = useDraft(`checklistItems/${checklist.projectId}/${checklist.id}`);
  const [errorMessage, setErrorMessage] = useState(null);
  const itemLines = draft ?? '';

  function handleChangeText(text) {
    saveDraft(text);
    setErrorMessage(null);
  }

  function handleSubmit() {
    try {
      for (const fields of buildNewItems(itemLines, items)) {
        createRecord({ ...fields, checklistId: checklist.id });
      }
      saveDraft('');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ButtonBar notice={errorMessage && <Notice tone="danger" message={errorMessage} />}>
      <ComposerField
        aria-label="New items"
        placeholder="Add an item, or paste a list"
        value={itemLines}
        onChangeText={handleChangeText}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={handleSubmit}
        submitIcon="add"
        submitLabel="Add to checklist"
        canSubmit={itemLines.trim() !== ''}
        onSubmit={handleSubmit}
      />
    </ButtonBar>
  );
}
