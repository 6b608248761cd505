import { StyleSheet, View } from 'react-native';
import { calculateProgressPercent } from '../../../domain/summary.js';
import { describeHealthCause, HEALTH_STATUSES } from '../../config/health.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

const UNKNOWN_HEALTH = { icon: 'ellipsis-horizontal', tone: 'neutral' };

export default function ProjectPickerRow({ project, summary, health, isCurrent, onPress }) {
  const { label, icon, tone } = health ? HEALTH_STATUSES[health.status] : UNKNOWN_HEALTH;
  const mainCause = health?.causes[0];
  const progressPercent = summary ? calculateProgressPercent(summary) : null;

  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      title={project.name}
      subtitle={mainCause ? `${label} · ${describeHealthCause(mainCause).text}` : label}
      subtitleLineCount={2}
      leading={<IconBox icon={icon} tone={tone} />}
      trailing={
        <View style={styles.trailing}>
          {progressPercent !== null && (
            <AppText variant="label" isTabular>
              {progressPercent}%
            </AppText>
          )}
          <Icon name="checkmark" color="primaryText" style={!isCurrent && styles.hidden} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  hidden: { opacity: 0 },
});
