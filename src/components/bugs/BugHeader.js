import { StyleSheet, View } from 'react-native';
import { BUG_SEVERITY_DETAILS, BUG_STATUS_DETAILS } from '../../config/bugs.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatAttribution } from '../../utils/attribution.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';

export default function BugHeader({ bug }) {
  const timeOptions = useTimeOptions();
  const { getMember } = useMembers(bug.projectId);
  const statusDetails = BUG_STATUS_DETAILS[bug.status];

  function formatChange(changeLabel, userId, time) {
    return `${changeLabel} by ${formatAttribution(getMember(userId), time, timeOptions)}`;
  }

  return (
    <>
      <View style={styles.badges}>
        <Badge {...statusDetails} />
        <Badge {...BUG_SEVERITY_DETAILS[bug.severity]} />
      </View>
      <AppText selectable role="heading" variant="detailTitle">
        {bug.title}
      </AppText>
      <View style={styles.history}>
        <AppText variant="secondary">
          {formatChange('Reported', bug.reporterId, bug.createdAt)}
        </AppText>
        {bug.statusChangedBy && (
          <AppText variant="secondary">
            {formatChange(statusDetails.changeLabel, bug.statusChangedBy, bug.statusChangedAt)}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  history: { gap: 4 },
});
