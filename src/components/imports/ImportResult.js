import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import StateMessage from '../common/StateMessage.js';

export default function ImportResult({
  destination,
  preview,
  totals: { createdCount, updatedCount },
}) {
  const navigation = useNavigation();
  const message = [
    [createdCount, 'added'],
    [updatedCount, 'updated'],
    [preview.rows.length - createdCount - updatedCount, 'already up to date'],
    [preview.errors.length, 'left out'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, outcome]) => `${count.toLocaleString('en-US')} ${outcome}`)
    .join(', ');
  useAnnouncement(`Import complete: ${message}`);

  return (
    <StateMessage
      icon="checkmark-circle-outline"
      tone="success"
      title="Import complete"
      message={message}
      actionLabel={destination.label}
      onAction={() => navigation.popTo(destination.routeName, undefined, { merge: true })}
    />
  );
}
