import { useState } from 'react';
import { buildNewItems } from '../../../domain/checklists.js';
import { checklistItemType } from '../../../domain/records/checklistItem.js';
import { formatCount } from '../../../domain/text.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { useToast } from '../../hooks/useToast.js';
import BottomBar from '../common/BottomBar.js';
import Notice from '../common/Notice.js';
import ComposerField from '../messages/ComposerField.js';

/** Adds one item per typed or pasted line after `items`. */
export default function ChecklistComposer({ checklist, items }) {
  const showToast = useToast();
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
      const newItems = buildNewItems(itemLines, items);
      if (newItems.length === 0) return;
      newItems.forEach((fields) => createRecord({ ...fields, checklistId: checklist.id }));
      saveDraft('');
      // The new items can be below the visible part of the list.
      showToast({ message: `${formatCount(newItems.length, 'item')} added` });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <BottomBar>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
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
    </BottomBar>
  );
}
