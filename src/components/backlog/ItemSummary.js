import { StyleSheet, View } from 'react-native';
import { formatItemKey } from '../../../domain/project.js';
import { ITEM_STATUS_DETAILS } from '../../config/backlog.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { formatEstimate } from '../../utils/sprintFormat.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import ListRow from '../common/ListRow.js';
import AssigneeAvatar from './AssigneeAvatar.js';

/** An item's title, key, points and assignee. Other props go to the ListRow. */
export default function ItemSummary({
  item,
  getMember,
  sprintName,
  hasPointsBadge = true,
  ...rowProps
}) {
  const itemKey = formatItemKey(useCurrentProject(), item);
  const { hasLargeText } = useLayoutClass();
  const assignee = item.assigneeId && getMember(item.assigneeId);
  const isBlocked = item.isBlocked && item.status !== 'done';
  const spokenParts = [
    item.title,
    itemKey,
    ITEM_STATUS_DETAILS[item.status].label,
    formatEstimate(item.points),
    sprintName,
    isBlocked && 'Blocked',
    assignee?.displayName,
  ];

  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join(', ')}
      title={item.title}
      subtitle={
        <>
          {itemKey}
          {isBlocked && ' · '}
          {isBlocked && (
            <AppText variant="secondary" color="dangerText">
              Blocked
            </AppText>
          )}
          {sprintName && ` · ${sprintName}`}
        </>
      }
      trailing={
        <View style={[styles.trailing, hasLargeText && styles.wrappedTrailing]}>
          {hasPointsBadge && <Badge label={item.points || '–'} style={styles.points} />}
          <AssigneeAvatar assignee={assignee} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappedTrailing: { flexBasis: '100%' },
  points: { minWidth: 26, justifyContent: 'center' },
});
