import { StyleSheet, View } from 'react-native';
import { getTimeOfDay, isTimezone } from '../../../domain/calendar.js';
import { isFocusActive } from '../../../domain/pushPolicy.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatTimezone } from '../../utils/dateFormat.js';
import { formatTimeOfDay } from '../../utils/timeOfDay.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Badge from '../common/Badge.js';
import HeroCard from '../common/HeroCard.js';

// getTimeOfDay accepts zone names that Hermes on iOS does not, so only its result is formatted here.
function formatLocalTime(timezone, { currentTime, locale }) {
  const timeText = formatTimeOfDay(getTimeOfDay(currentTime, timezone), { locale });
  return `${timeText} in ${formatTimezone(timezone)}`;
}

export default function ProfileHero({ person }) {
  const timeOptions = useTimeOptions();

  return (
    <HeroCard style={styles.card}>
      <Avatar person={person} size={80} />
      <View>
        <AppText role="heading" variant="tabTitle" isCentered>
          {person.displayName}
        </AppText>
        {Boolean(person.jobTitle) && (
          <AppText color="textSecondary" isCentered>
            {person.jobTitle}
          </AppText>
        )}
      </View>
      {Boolean(person.bio) && <AppText isCentered>{person.bio}</AppText>}
      <View style={styles.badges}>
        {isTimezone(person.timezone) && (
          <Badge icon="time-outline" label={formatLocalTime(person.timezone, timeOptions)} />
        )}
        {isFocusActive(person, timeOptions.currentTime) && (
          <Badge icon="moon" tone="accent" label={person.focusOn ? 'Focus on' : 'Quiet hours'} />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingVertical: 22 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
