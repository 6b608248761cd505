import { CHANGE_REQUEST_ICON } from '../../config/changeRequests.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import IconBox from '../common/IconBox.js';
import TargetRow from './TargetRow.js';

export default function DecisionRow({ changeRequest, projectName, timeOptions }) {
  const { id, projectId, title, createdAt } = changeRequest;
  return (
    <TargetRow
      rowKey={id}
      target={{ targetType: 'changeRequest', targetId: id, projectId }}
      title={title}
      detail={formatRelativeTime(createdAt, timeOptions)}
      projectName={projectName}
      leading={<IconBox icon={CHANGE_REQUEST_ICON} tone="accent" />}
      hasChevron
    />
  );
}
