import { StyleSheet, View } from 'react-native';
import { getDisplayStatus, RUN_STATUS_DETAILS } from '../../config/builds.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatRunTiming, formatShortCommit } from '../../utils/buildFormat.js';
import AppText from '../common/AppText.js';
import Byline from '../common/Byline.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';

const LIVE_DURATION_INTERVAL_MS = 1000;

export default function RunSummaryCard({ run, style }) {
  const currentTime = useCurrentTime(
    run.status === 'running' ? LIVE_DURATION_INTERVAL_MS : undefined,
  );
  const timeOptions = { ...useTimeOptions(), currentTime };
  const attributes = [
    { label: 'Branch', icon: 'git-branch-outline', value: run.branch },
    { label: 'Commit', icon: 'git-commit-outline', value: formatShortCommit(run.commit) },
    { label: 'Author', icon: 'person-outline', value: run.author },
  ].filter(({ value }) => value);

  return (
    <Card style={[styles.card, style]}>
      <Byline
        badge={RUN_STATUS_DETAILS[getDisplayStatus(run, currentTime)]}
        text={formatRunTiming(run, timeOptions)}
      />
      {Boolean(run.title) && (
        <AppText variant="header" numberOfLines={3} style={styles.title}>
          {run.title}
        </AppText>
      )}
      {attributes.length > 0 && (
        <View style={styles.attributes}>
          {attributes.map(({ label, icon, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${value}`}
              style={styles.attribute}
            >
              <Icon name={icon} size={15} color="textSecondary" />
              <AppText variant="secondary" numberOfLines={1} style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5 },
  title: { marginTop: 3 },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  attribute: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flexShrink: 1 },
});
