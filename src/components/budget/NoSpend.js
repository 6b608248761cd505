import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import Button from '../common/Button.js';
import StateMessage from '../common/StateMessage.js';

export default function NoSpend({ onAddSpend }) {
  const navigation = useNavigation();
  const canImport = usePermission('import.run');

  return (
    <StateMessage
      icon="wallet-outline"
      title="No spend yet"
      message="The forecast follows from the spend that managers add."
      actionLabel="Add the first spend"
      onAction={onAddSpend}
    >
      {canImport && (
        <Button
          label="Import from CSV"
          variant="secondary"
          onPress={() => navigation.navigate('ImportSpend')}
        />
      )}
    </StateMessage>
  );
}
