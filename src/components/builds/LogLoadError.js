import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages.js';
import Notice from '../common/Notice.js';

/** Says why `subject` did not load. It is a notice, since a full state does not fit the log pane. */
export default function LogLoadError({ subject, queryResult: { status, errorCode, retry } }) {
  return (
    <View style={styles.frame}>
      <Notice
        tone={status === 'error' ? 'danger' : 'neutral'}
        message={`${subject} didn’t load. ${getErrorMessage({ code: errorCode ?? status })}`}
        actionLabel="Try again"
        onAction={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: 6 } });
