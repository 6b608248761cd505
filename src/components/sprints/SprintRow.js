import { formatCount } from '../../../domain/text.js';
import { SPRINT_STATUS_DETAILS } from '../../config/sprints.js';
import { formatDateRange } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

function describePoints({ status, totalPoints, donePoints, completedPoints }) {
  if (status === 'closed') return `${completedPoints} done`;
  return status === 'active'
    ? `${donePoints} of ${totalPoints} done`
    : formatCount(totalPoints - donePoints, 'point');
}

export default function SprintRow({ sprint, onSelect }) {
  const { icon, tone } = SPRINT_STATUS_DETAILS[sprint.status];
  return (
    <ListRow
      title={sprint.name}
      subtitle={formatDateRange(sprint.startDate, sprint.endDate)}
      leading={<IconBox icon={icon} tone={tone} />}
      trailing={<Badge label={describePoints(sprint)} />}
      onPress={() => onSelect(sprint.id)}
    />
  );
}
