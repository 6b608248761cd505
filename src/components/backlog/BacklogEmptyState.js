import { useNavigation } from '@react-navigation/native';
import { BACKLOG_FILTER_DETAILS } from '../../config/backlog.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import Button from '../common/Button.js';
import NoMatches from '../common/NoMatches.js';
import StateMessage from '../common/StateMessage.js';

export default function BacklogEmptyState({ hasItems, filter, onChangeFilter, onAddItem }) {
  const navigation = useNavigation();
  const canImport = usePermission('import.run');

  if (!hasItems) {
    return (
      <StateMessage
        icon="list-outline"
        title="No items yet"
        message="Items and their points make up the project’s progress."
        actionLabel="Add the first item"
        onAction={onAddItem}
      >
        {canImport && (
          <Button
            label="Import from CSV"
            variant="secondary"
            onPress={() => navigation.navigate('ImportBacklog')}
          />
        )}
      </StateMessage>
    );
  }
  if (filter === 'open') {
    return (
      <StateMessage
        icon="checkmark-done"
        tone="success"
        title="Everything is done"
        message="The backlog has no open items."
        actionLabel="Show done items"
        onAction={() => onChangeFilter('done')}
      />
    );
  }
  return (
    <NoMatches
      isFilter
      criterion={BACKLOG_FILTER_DETAILS[filter].label}
      onClear={() => onChangeFilter('open')}
    />
  );
}
