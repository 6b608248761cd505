import { StyleSheet, View } from 'react-native';
import { formatItemKey } from '../../../domain/project.js';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { ITEM_STATUS_DETAILS } from '../../config/backlog.js';
import { useCurrentProject, usePermission } from '../../hooks/useCurrentProject.js';
import { useUndoableUpdate } from '../../hooks/useUndoableUpdate.js';
import { TONES } from '../../theme/colors.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** Shows an item's status. For a role that can edit it, a tap moves it to the next status. */
export default function ItemStatusButton({ item }) {
  const itemKey = formatItemKey(useCurrentProject(), item);
  const canEditItems = usePermission('backlogItem.write');
  const updateWithUndo = useUndoableUpdate(backlogItemType);
  const { icon, tone, nextStatus, actionLabel } = ITEM_STATUS_DETAILS[item.status];
  const statusIcon = <Icon name={icon} size={24} color={TONES[tone].fill} />;

  function handlePress() {
    updateWithUndo(
      item,
      { status: nextStatus },
      `${itemKey} moved to ${ITEM_STATUS_DETAILS[nextStatus].label}`,
    );
  }

  if (!canEditItems) return <View style={styles.target}>{statusIcon}</View>;
  return (
    <Touchable aria-label={`${actionLabel} ${itemKey}`} onPress={handlePress} style={styles.target}>
      {statusIcon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, alignItems: 'center', justifyContent: 'center' },
});
