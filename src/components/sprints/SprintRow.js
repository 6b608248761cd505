import { calculateOpenPoints } from '../../../domain/sprints.js';
import { formatCount } from '../../../domain/text.js';
import { SPRINT_STATUS_DETAILS } from '../../config/sprints.js';
import { formatDateRange } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

function describePoints(sprint) {
  if (sprint.status === 'closed') return formatCount(sprint.completedPoints, 'point');
  const pointsText = formatCount(calculateOpenPoints(sprint), 'point');
  return sprint.status === 'active' ? `${pointsText} left` : pointsText;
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
