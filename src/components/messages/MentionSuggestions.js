import { ScrollView } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import ListRow from '../common/ListRow.js';

const MAX_SUGGESTIONS = 20;

/** The people who match the mention being typed. Unlike a sheet, it leaves the keyboard open. */
export default function MentionSuggestions({ members, onSelect }) {
  const styles = useStyles();
  const { hasLargeText } = useLayoutClass();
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
            !hasLargeText && (
              <AppText variant="secondary" numberOfLines={1} style={styles.jobTitle}>
                {member.jobTitle}
              </AppText>
            )
          }
          onPress={() => onSelect(member)}
          style={styles.row}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flexGrow: 0,
    maxHeight: 168,
    marginHorizontal: -SPACING.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: 6 },
  jobTitle: { maxWidth: '48%' },
}));
