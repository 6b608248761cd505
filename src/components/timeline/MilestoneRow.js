import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isMilestoneOverdue } from '../../../domain/records/milestone.js';
import { describeMilestoneState } from '../../config/milestones.js';
import { formatCalendarDate, formatDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Card from '../common/Card.js';
import MilestoneMarker from './MilestoneMarker.js';
import TimelineRow from './TimelineRow.js';

// The badge wraps below the text when less than this width remains beside it.
const MIN_TEXT_WIDTH = 130;

export default function MilestoneRow({ milestone, currentDate, onSelect }) {
  const { fontScale } = useWindowDimensions();
  const { label, icon, tone } = describeMilestoneState(milestone, currentDate);
  const weekday = formatCalendarDate(milestone.dueDate, { weekday: 'short' });
  const titleColor = isMilestoneOverdue(milestone, currentDate) ? 'dangerText' : 'text';

  return (
    <TimelineRow marker={<MilestoneMarker milestone={milestone} icon={icon} tone={tone} />}>
      <Card onPress={onSelect && (() => onSelect(milestone.id))} style={styles.card}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="rowTitle" color={titleColor}>
            {milestone.title}
          </AppText>
          <AppText variant="secondary">
            {weekday}, {formatDate(milestone.dueDate, currentDate)}
          </AppText>
        </View>
        <Badge label={label} tone={tone} />
      </Card>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  text: { flexGrow: 1, flexShrink: 1 },
});
