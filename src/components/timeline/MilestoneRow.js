import { isMilestoneOverdue } from '../../../domain/records/milestone.js';
import { describeMilestoneState } from '../../config/milestones.js';
import { formatCalendarDate, formatDate } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import MilestoneMarker from './MilestoneMarker.js';
import TimelineRow from './TimelineRow.js';

export default function MilestoneRow({ milestone, currentDate, onSelect }) {
  const { label, icon, tone } = describeMilestoneState(milestone, currentDate);
  const weekday = formatCalendarDate(milestone.dueDate, { weekday: 'short' });

  return (
    <TimelineRow marker={<MilestoneMarker milestone={milestone} icon={icon} tone={tone} />}>
      <RowGroup>
        <ListRow
          title={milestone.title}
          titleColor={isMilestoneOverdue(milestone, currentDate) ? 'dangerText' : 'text'}
          titleLineCount={6}
          subtitle={`${weekday}, ${formatDate(milestone.dueDate, currentDate)}`}
          subtitleLineCount={2}
          trailing={<Badge label={label} tone={tone} />}
          onPress={onSelect && (() => onSelect(milestone.id))}
        />
      </RowGroup>
    </TimelineRow>
  );
}
