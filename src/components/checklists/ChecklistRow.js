import { StyleSheet } from 'react-native';
import { isChecklistComplete } from '../../../domain/checklists.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import ProgressBar from '../common/ProgressBar.js';

export default function ChecklistRow({ checklist, timeOptions, ...rowProps }) {
  const { title, itemCount, checkedCount, updatedAt } = checklist;
  const isComplete = isChecklistComplete(checklist);
  const progress = itemCount > 0 ? `${checkedCount} of ${itemCount} checked` : 'No items';

  return (
    <ListRow
      title={title}
      subtitle={`${progress} · ${formatRelativeTime(updatedAt, timeOptions)}`}
      subtitleLineCount={2}
      leading={<IconBox icon="checkbox-outline" tone={isComplete ? 'success' : 'warning'} />}
      trailing={
        isComplete ? (
          <Badge label="Done" tone="success" />
        ) : (
          <ProgressBar ratio={checkedCount / itemCount} style={styles.progress} />
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ progress: { width: 48 } });
