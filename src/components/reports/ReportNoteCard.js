import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { SPACING } from '../../theme/metrics.js';
import { formatRelativeDay } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import TextButton from '../common/TextButton.js';

export default function ReportNoteCard({ note, author, periodId }) {
  const navigation = useNavigation();
  const canWriteNote = usePermission('reportNote.write');
  const timeOptions = useTimeOptions();
  const openEditor = () => navigation.navigate('ReportNoteEditor', { periodId, noteId: note?.id });

  if (!note && !canWriteNote) return null;
  return (
    <RowGroup>
      {note ? (
        <>
          <ListRow
            title={author.displayName}
            subtitle={`Manager’s note · ${formatRelativeDay(note.updatedAt, timeOptions)}`}
            leading={<Avatar person={author} />}
            trailing={
              canWriteNote && (
                <TextButton
                  label="Edit"
                  aria-label="Edit note"
                  onPress={openEditor}
                  style={styles.editButton}
                />
              )
            }
          />
          <AppText style={styles.text}>{note.text}</AppText>
        </>
      ) : (
        <ListRow
          title="Add a note"
          subtitle="Say what the figures don’t"
          leading={<IconBox icon="create-outline" />}
          hasChevron
          onPress={openEditor}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: 'flex-end' },
  text: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
