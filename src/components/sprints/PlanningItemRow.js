import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { useUndoableUpdate } from '../../hooks/useUndoableUpdate.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import ItemSummary from '../backlog/ItemSummary.js';
import Icon from '../common/Icon.js';

/** A checkbox that puts the item in the sprint. `otherSprint` is the open sprint that it would leave. */
export default function PlanningItemRow({ item, sprintId, otherSprint, getMember }) {
  const { updateRecord } = useRecordMutations(backlogItemType);
  const updateWithUndo = useUndoableUpdate(backlogItemType);
  const isChecked = item.sprintId === sprintId;

  function handlePress() {
    if (otherSprint) {
      updateWithUndo(item, { sprintId }, `Moved from ${otherSprint.name}`);
      return;
    }
    playSelectionHaptic();
    updateRecord(item, { sprintId: isChecked ? null : sprintId });
  }

  return (
    <ItemSummary
      role="checkbox"
      aria-checked={isChecked}
      item={item}
      getMember={getMember}
      sprintName={otherSprint?.name}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'primary' : 'inputBorder'}
        />
      }
      onPress={handlePress}
    />
  );
}
