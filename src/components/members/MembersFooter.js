import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import Notice from '../common/Notice.js';
import StateMessage from '../common/StateMessage.js';
import LeaveProjectButton from './LeaveProjectButton.js';

export default function MembersFooter({ members, invitesResult }) {
  return (
    <View style={styles.footer}>
      {invitesResult.status === 'error' && (
        <Notice
          tone="danger"
          message="Open invites didn’t load."
          actionLabel="Try again"
          onAction={invitesResult.retry}
        />
      )}
      {members.length > 1 ? (
        <LeaveProjectButton members={members} />
      ) : (
        <StateMessage
          icon="people-outline"
          title="Just you so far"
          message="Invite managers, engineers and stakeholders with a code or a link."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.gap, marginTop: SPACING.gutter } });
