import { useState } from 'react';
import { decisionSchema } from '../../../domain/changeRequests.js';
import { formatImpact } from '../../config/changeRequests.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';
import { useToast } from '../../hooks/useToast.js';
import { playDecisionHaptic } from '../../utils/haptics.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Sheet from '../common/Sheet.js';
import Form from '../forms/Form.js';
import SwitchField from '../forms/SwitchField.js';
import TextField from '../forms/TextField.js';
import DecisionSubmit from './DecisionSubmit.js';

const DECISION_DETAILS = {
  approved: { title: 'Approve this change?', label: 'Approve change', variant: 'primary' },
  rejected: { title: 'Reject this change?', label: 'Reject change', variant: 'danger' },
};

/** Confirms the decision `status`. It shows, and decides, one revision of the live `changeRequest`. */
export default function DecisionSheet({ changeRequest, status, onClose }) {
  const callFunction = useCallFunction();
  const showToast = useToast();
  const [openedRequest] = useState(changeRequest);
  const [reviewedRequest, setReviewedRequest] = useState(changeRequest);
  const [draftReason, saveDraftReason] = useDraft(
    `decision/${changeRequest.projectId}/${changeRequest.id}/${status}`,
  );
  const impact = formatImpact(reviewedRequest, useMoneyOptions());
  const { title, ...buttonProps } = DECISION_DETAILS[status];
  const canRecordSpend = status === 'approved' && reviewedRequest.costMinor > 0;

  async function handleSubmit({ reason, recordsSpend }) {
    await callFunction('decideChangeRequest', {
      projectId: reviewedRequest.projectId,
      changeRequestId: reviewedRequest.id,
      revision: reviewedRequest.revision,
      status,
      reason,
      recordsSpend: canRecordSpend && recordsSpend,
    });
    saveDraftReason(null);
    playDecisionHaptic();
    showToast({ message: `Change request ${status}` });
    onClose();
  }

  return (
    <Sheet title={title} isPadded onClose={onClose}>
      <Card>
        <AppText variant="rowTitle">{reviewedRequest.title}</AppText>
        {reviewedRequest !== openedRequest && (
          <AppText color="textSecondary">{reviewedRequest.description}</AppText>
        )}
        {impact !== '' && <AppText variant="secondary">{impact}</AppText>}
      </Card>
      <Form
        schema={decisionSchema}
        initialValues={{ status, reason: draftReason ?? '', recordsSpend: false }}
        onSubmit={handleSubmit}
      >
        {canRecordSpend && (
          <SwitchField
            name="recordsSpend"
            label="Record the cost as spend"
            hint="Adds a one-time entry, dated today."
          />
        )}
        <TextField
          name="reason"
          label="Reason"
          placeholder="Optional"
          hint="A decision is final, and the whole project can see it."
          multiline
          onValueChange={saveDraftReason}
        />
        <DecisionSubmit
          changeRequest={changeRequest}
          reviewedRevision={reviewedRequest.revision}
          onReview={() => setReviewedRequest(changeRequest)}
          {...buttonProps}
        />
      </Form>
    </Sheet>
  );
}
