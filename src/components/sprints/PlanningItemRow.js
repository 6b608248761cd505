import { StyleSheet, View } from 'react-native';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { useUndoableUpdate } from '../../hooks/useUndoableUpdate.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import ItemSummary from '../backlog/ItemSummary.js';
import Icon from '../common/Icon.js';
import EstimateButton from './EstimateButton.js';

/**
 * A checkbox that puts the item in the sprint, and a button for its estimate. `otherSprint` is the
 * open sprint that the item would leave.
 */
export default function PlanningItemRow({ item, sprintId, otherSprint, getMember, onEstimate }) {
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
    <View style={styles.row}>
      <ItemSummary
        role="checkbox"
        aria-checked={isChecked}
        item={item}
        getMember={getMember}
        sprintName={otherSprint?.name}
        hasPointsBadge={false}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'primary' : 'inputBorder'}
          />
        }
        onPress={handlePress}
        style={styles.summary}
      />
      <EstimateButton item={item} onPress={() => onEstimate(item.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1, paddingRight: 0 },
});
