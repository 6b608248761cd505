import { StyleSheet } from 'react-native';
import { CHANGE_REQUEST_STATUS_DETAILS } from '../../config/changeRequests.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { SPACING } from '../../theme/metrics.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';

/** Who closed the request, when and why. */
export default function OutcomeSection({ changeRequest }) {
  const { projectId, status, proposerId, updatedAt, decidedBy, decisionReason } = changeRequest;
  const { getMember } = useMembers(projectId);
  const timeOptions = useTimeOptions();
  const { label, icon, tone } = CHANGE_REQUEST_STATUS_DETAILS[status];

  return (
    <>
      <SectionHeader title="Outcome" />
      <RowGroup>
        <ListRow
          title={`${label} by ${getMember(decidedBy ?? proposerId).displayName}`}
          subtitle={formatRelativeTime(updatedAt, timeOptions)}
          leading={<IconBox icon={icon} tone={tone} />}
        />
        {Boolean(decisionReason) && (
          <AppText selectable style={styles.reason}>
            {decisionReason}
          </AppText>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ reason: { padding: SPACING.card } });
