import { useNavigation } from '@react-navigation/native';
import { formatDate, formatDueDistance } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';

export default function NextMilestoneCard({ milestone, currentDate }) {
  const navigation = useNavigation();
  const isOverdue = milestone?.dueDate < currentDate;

  return (
    <RowGroup>
      <ListRow
        title={milestone?.title ?? 'No upcoming milestone'}
        subtitle={
          milestone ? `Next milestone · ${formatDate(milestone.dueDate, currentDate)}` : 'Timeline'
        }
        subtitleLineCount={2}
        leading={<IconBox icon="flag-outline" tone={isOverdue ? 'danger' : 'primary'} />}
        trailing={
          milestone && (
            <Badge
              label={formatDueDistance(milestone.dueDate, currentDate)}
              tone={isOverdue ? 'danger' : 'neutral'}
            />
          )
        }
        hasChevron={!milestone}
        onPress={() => navigation.navigate('Timeline')}
      />
    </RowGroup>
  );
}
