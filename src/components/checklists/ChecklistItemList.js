import { useState } from 'react';
import { checklistItemType } from '../../../domain/records/checklistItem.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatAttribution } from '../../utils/attribution.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import CardList from '../common/CardList.js';
import Notice from '../common/Notice.js';
import StateMessage from '../common/StateMessage.js';
import ChecklistItemMenu from './ChecklistItemMenu.js';
import ChecklistItemRow from './ChecklistItemRow.js';
import ChecklistProgressCard from './ChecklistProgressCard.js';

/** The item that a bug links to is listed first, so that it is in view. */
function buildSections(items, linkedItemId) {
  const linkedItem = items.find(({ id }) => id === linkedItemId);
  if (!linkedItem) return [{ key: 'all', items }];
  return [
    { key: 'linked', title: 'Linked to the bug', items: [linkedItem] },
    { key: 'other', title: 'Other items', items: items.filter((item) => item !== linkedItem) },
  ];
}

export default function ChecklistItemList({ checklist, itemsResult, linkedItemId, isEditable }) {
  const timeOptions = useTimeOptions();
  const { getMember } = useMembers(checklist.projectId);
  const { updateRecord } = useRecordMutations(checklistItemType);
  const [selectedItem, setSelectedItem] = useState(null);

  function handleToggle(item) {
    playSelectionHaptic();
    updateRecord(item, { checked: !item.checked });
  }

  return (
    <>
      <CardList
        queryResult={itemsResult}
        sections={buildSections(itemsResult.data ?? [], linkedItemId)}
        header={
          <>
            <ChecklistProgressCard checklist={checklist} />
            {!isEditable && <Notice message="Only managers and engineers check items." />}
          </>
        }
        renderItem={(item) => (
          <ChecklistItemRow
            item={item}
            checkedCaption={
              item.checked &&
              formatAttribution(getMember(item.checkedBy), item.checkedAt, timeOptions)
            }
            isEditable={isEditable}
            onToggle={() => handleToggle(item)}
            onOpenMenu={() => setSelectedItem(item)}
          />
        )}
        emptyState={
          <StateMessage
            icon="list-outline"
            tone="neutral"
            title="Nothing to check yet"
            message={
              isEditable
                ? 'Add an item below, or paste a list to add one per line.'
                : 'Items appear here once the team adds them.'
            }
          />
        }
      />
      {selectedItem && (
        <ChecklistItemMenu item={selectedItem} onClose={() => setSelectedItem(null)} />
      )}
    </>
  );
}
