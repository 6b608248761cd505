import { useNavigation } from '@react-navigation/native';
import { getRecordCount } from '../../../domain/summary.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';

/** The setup steps that the user's role can take. It renders nothing once the backlog has an item. */
export default function SetupCard({ summary }) {
  const navigation = useNavigation();
  const canManageMembers = usePermission('member.manage');
  const canWriteItems = usePermission('backlogItem.write');
  if (!canWriteItems || getRecordCount(summary, 'backlogItems') > 0) return null;

  return (
    <RowGroup>
      {canManageMembers && (
        <ListRow
          title="Invite your team"
          subtitle="Share a code or a link"
          leading={<IconBox icon="person-add-outline" tone="accent" />}
          hasChevron
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      <ListRow
        title="Fill the backlog"
        subtitle="Add items to track progress"
        leading={<IconBox icon="list-outline" tone="accent" />}
        hasChevron
        onPress={() => navigation.navigate('Backlog')}
      />
    </RowGroup>
  );
}
