import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { removeWrite, retryWrite } from '../../store/slices/queue.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import TextButton from '../common/TextButton.js';

/** The state of a message's pending or rejected queue `entry`. */
export default function DeliveryStatus({ entry }) {
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const outcome = entry.operation === 'create' ? 'Not sent.' : 'Not saved.';
  const failureMessage = entry.error && `${outcome} ${getErrorMessage(entry.error)}`;
  useAnnouncement(failureMessage);

  if (!failureMessage) {
    return (
      <View style={styles.pending}>
        <Icon name="time-outline" size={14} color="textSecondary" />
        <AppText variant="secondary">Pending</AppText>
      </View>
    );
  }
  return (
    <>
      <AppText role="alert" variant="secondary" color="dangerText" style={styles.failure}>
        {failureMessage}
      </AppText>
      <View style={styles.actions}>
        <TextButton label="Try again" onPress={() => dispatch(retryWrite(entry.id))} />
        <TextButton label="Copy text" onPress={() => copyText(entry.typedText)} />
        <TextButton
          label="Discard"
          color="dangerText"
          onPress={() => dispatch(removeWrite(entry.id))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pending: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 3 },
  failure: { marginTop: 3, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 20 },
});
