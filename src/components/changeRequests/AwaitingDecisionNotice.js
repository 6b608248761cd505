import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { hasPermission } from '../../../domain/permissions.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import { SPACING } from '../../theme/metrics.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import RowGroup from '../common/RowGroup.js';
import TextButton from '../common/TextButton.js';

/** Tells a user who cannot decide an open request who can. */
export default function AwaitingDecisionNotice({ changeRequest: { projectId, proposerId } }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const isManager = usePermission('changeRequest.decide');
  const { members, isLoaded } = useMembers(projectId);
  const managers = members.filter(({ role }) => hasPermission(role, 'changeRequest.decide'));

  if (!isManager) return <Notice icon="time-outline" message="Waiting for a manager’s decision." />;
  if (proposerId !== userId || !isLoaded) return null;
  if (managers.length > 1) {
    return <Notice icon="time-outline" message="Waiting for another manager’s decision." />;
  }
  return (
    <RowGroup>
      <ListRow
        title="Needs another manager"
        subtitle="You can’t decide on your own request, and you’re this project’s only manager."
        subtitleLineCount={6}
        leading={<IconBox icon="people-outline" tone="warning" />}
      />
      <View style={styles.actions}>
        <TextButton
          label="Invite a manager"
          onPress={() => navigation.navigate('Invite', { role: 'manager' })}
        />
        {members.length > 1 && (
          <TextButton label="Promote a member" onPress={() => navigation.navigate('Members')} />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    paddingHorizontal: SPACING.card,
  },
});
