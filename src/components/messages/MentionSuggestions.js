import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import ListRow from '../common/ListRow.js';

const MAX_SUGGESTIONS = 20;

/** The people who match the mention being typed. Unlike a sheet, it leaves the keyboard open. */
export default function MentionSuggestions({ members, onSelect }) {
  if (members.length === 0) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.slice(0, MAX_SUGGESTIONS).map((member) => (
        <ListRow
          key={member.userId}
          aria-label={`Mention ${member.displayName}`}
          title={member.displayName}
          titleLineCount={1}
          leading={<Avatar person={member} size={30} />}
          trailing={
            <AppText variant="secondary" numberOfLines={1} style={styles.jobTitle}>
              {member.jobTitle}
            </AppText>
          }
          onPress={() => onSelect(member)}
          style={styles.row}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 168, marginHorizontal: -SPACING.card },
  row: { paddingVertical: 6 },
  jobTitle: { maxWidth: '40%' },
});
