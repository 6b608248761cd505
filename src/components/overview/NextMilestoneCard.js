import { useNavigation } from '@react-navigation/native';
import { describeMilestoneState } from '../../config/milestones.js';
import { formatDate } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';

export default function NextMilestoneCard({ milestones, currentDate, style }) {
  const navigation = useNavigation();
  const openTimeline = () => navigation.navigate('Timeline');

  function renderMilestone(milestone, index) {
    const { label, tone } = describeMilestoneState(milestone, currentDate);
    const dateText = formatDate(milestone.dueDate, currentDate);
    return (
      <ListRow
        key={milestone.id}
        title={milestone.title}
        subtitle={index === 0 ? `Next milestone · ${dateText}` : dateText}
        subtitleLineCount={3}
        leading={<IconBox icon="flag-outline" tone={tone} />}
        trailing={<Badge label={label} tone={tone} />}
        onPress={openTimeline}
      />
    );
  }

  return (
    <RowGroup style={style}>
      {milestones.map(renderMilestone)}
      {milestones.length === 0 && (
        <ListRow
          title="No upcoming milestone"
          subtitle="Timeline"
          leading={<IconBox icon="flag-outline" />}
          hasChevron
          onPress={openTimeline}
        />
      )}
    </RowGroup>
  );
}
