import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANGE_REQUEST_STATUS_DETAILS } from '../../config/changeRequests.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { SPACING } from '../../theme/metrics.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Byline from '../common/Byline.js';
import Notice from '../common/Notice.js';
import AwaitingDecisionNotice from './AwaitingDecisionNotice.js';
import ImpactSection from './ImpactSection.js';
import OutcomeSection from './OutcomeSection.js';

export default function ChangeRequestDetails({ changeRequest }) {
  const { projectId, title, description, status, proposerId, revision, createdAt } = changeRequest;
  const { userId } = useSession();
  const proposerName = useMembers(projectId).getMember(proposerId).displayName;
  const time = formatRelativeTime(createdAt, useTimeOptions());
  const [openedRevision] = useState(revision);
  const isOpen = status === 'open';
  const isEditedDuringReview = isOpen && revision !== openedRevision && proposerId !== userId;

  return (
    <View style={styles.details}>
      {isEditedDuringReview && (
        <Notice
          tone="warning"
          icon="create-outline"
          message={`${proposerName} has edited this request. This is the new version.`}
        />
      )}
      <Byline
        badge={CHANGE_REQUEST_STATUS_DETAILS[status]}
        text={`${proposerName} · ${time}${revision > 1 ? ' · Edited' : ''}`}
      />
      <View style={styles.text}>
        <AppText selectable role="heading" variant="detailTitle">
          {title}
        </AppText>
        {description !== '' && (
          <AppText selectable color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <ImpactSection changeRequest={changeRequest} />
      {isOpen ? (
        <AwaitingDecisionNotice changeRequest={changeRequest} />
      ) : (
        <OutcomeSection changeRequest={changeRequest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.gap }, text: { gap: 6 } });
