import { usePermission } from '../../hooks/useCurrentProject.js';
import { formatDate } from '../../utils/dateFormat.js';
import { describeDaysLeft } from '../../utils/sprintFormat.js';
import Notice from '../common/Notice.js';

/** Explains a sprint that is closed, past its end, or not one that the user can start. */
export default function SprintNotice({ sprint, activeSprint, currentDate }) {
  const canEditSprints = usePermission('sprint.write');
  const { status, endDate, closedDate } = sprint;

  if (status === 'closed') {
    return (
      <Notice
        icon="lock-closed-outline"
        message={`Closed on ${formatDate(closedDate, currentDate)}. Its result is final.`}
      />
    );
  }
  if (status === 'active' && endDate < currentDate) {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        message={`This sprint is ${describeDaysLeft(endDate, currentDate)}. It keeps counting until a manager closes it.`}
      />
    );
  }
  if (status === 'planned' && activeSprint) {
    return <Notice message={`This sprint can start once ${activeSprint.name} is closed.`} />;
  }
  if (status === 'planned' && !canEditSprints) {
    return <Notice message="The burndown begins when a manager starts this sprint." />;
  }
  return null;
}
