import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import FormError from '../forms/FormError.js';
import SubmitButton from '../forms/SubmitButton.js';

/** The decision's button, or why it is gone: the live `changeRequest` was closed or edited. */
export default function DecisionSubmit({
  changeRequest,
  reviewedRevision,
  onReview,
  ...buttonProps
}) {
  const { projectId, status, revision, proposerId, decidedBy } = changeRequest;
  const { userId } = useSession();
  const { displayName } = useMembers(projectId).getMember(decidedBy ?? proposerId);

  if (status !== 'open' && decidedBy !== userId) {
    return <Notice tone="danger" message={`${displayName} has already ${status} this request.`} />;
  }
  if (revision !== reviewedRevision) {
    return (
      <>
        <Notice
          tone="danger"
          message={`${displayName} has just edited this request. Read the new version before you decide.`}
        />
        <Button label="Show the new version" variant="secondary" onPress={onReview} />
      </>
    );
  }
  return (
    <>
      <FormError />
      <SubmitButton {...buttonProps} />
    </>
  );
}
