import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import StateMessage from '../common/StateMessage.js';

export default function SprintEmptyState({ sprint }) {
  const navigation = useNavigation();
  const canEditSprints = usePermission('sprint.write');
  const openPlanning = () => navigation.navigate('SprintPlanning', { sprintId: sprint.id });

  if (sprint.status === 'closed') {
    return (
      <StateMessage
        icon="list-outline"
        tone="neutral"
        title="No items in this sprint"
        message="Unfinished items moved on when it was closed."
      />
    );
  }
  return (
    <StateMessage
      icon="list-outline"
      title="No items in this sprint"
      message="Items that are planned from the backlog show here."
      actionLabel="Plan items"
      // A planned sprint has the same action in its button bar.
      onAction={canEditSprints && sprint.status === 'active' ? openPlanning : undefined}
    />
  );
}
