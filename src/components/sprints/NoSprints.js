import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import Button from '../common/Button.js';
import StateMessage from '../common/StateMessage.js';

export default function NoSprints() {
  const { navigate } = useNavigation();
  const canEditSprints = usePermission('sprint.write');

  return (
    <StateMessage
      icon="trending-down"
      title="No sprints yet"
      message={
        canEditSprints
          ? 'Plan a sprint to follow its burndown and learn your velocity.'
          : 'The burndown and velocity show here once a manager starts a sprint.'
      }
      actionLabel="Create a sprint"
      onAction={canEditSprints ? () => navigate('SprintEditor') : undefined}
    >
      <Button label="Open the backlog" variant="secondary" onPress={() => navigate('Backlog')} />
    </StateMessage>
  );
}
