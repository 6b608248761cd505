import { StyleSheet, View } from 'react-native';
import Notice from '../common/Notice.js';

/** Reports that `subject` did not load. QueryBoundary's states are too tall for the log pane. */
export default function LogLoadError({ subject, queryResult: { status, retry } }) {
  const noticeProps =
    status === 'offline'
      ? { icon: 'cloud-offline-outline', message: `${subject} will load when you’re back online.` }
      : {
          tone: 'danger',
          message: `${subject} didn’t load.`,
          actionLabel: 'Try again',
          onAction: retry,
        };

  return (
    <View style={styles.frame}>
      <Notice {...noticeProps} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: 6 } });
