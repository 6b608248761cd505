import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePushPermission } from '../../hooks/usePushPermission.js';
import { selectPreferences, updatePreferences } from '../../store/slices/preferences.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import IconBox from '../common/IconBox.js';
import TextButton from '../common/TextButton.js';

const PROMPTS_BY_PERMISSION = {
  requestable: {
    icon: 'notifications-outline',
    tone: 'primary',
    title: 'Know when your team needs you',
    message: 'Get notified of messages, decisions and failing builds.',
    actionLabel: 'Turn on notifications',
  },
  denied: {
    icon: 'notifications-off-outline',
    tone: 'neutral',
    title: 'Notifications are off',
    message: 'Everything still arrives here. To get alerts too, allow them in Settings.',
    actionLabel: 'Open Settings',
  },
};

/** Explains notifications before the system asks. It renders nothing once allowed or dismissed. */
export default function PushPermissionPrompt() {
  const dispatch = useDispatch();
  const { isPushPromptDismissed } = useSelector(selectPreferences);
  const { permission, enablePush } = usePushPermission();
  const prompt = PROMPTS_BY_PERMISSION[permission];
  if (!prompt || isPushPromptDismissed) return null;

  return (
    <Card style={styles.card}>
      <IconBox icon={prompt.icon} tone={prompt.tone} />
      <View style={styles.content}>
        <AppText variant="rowTitle">{prompt.title}</AppText>
        <AppText variant="secondary">{prompt.message}</AppText>
        <View style={styles.actions}>
          <TextButton label={prompt.actionLabel} onPress={enablePush} />
          <TextButton
            label="Not now"
            color="textSecondary"
            onPress={() => dispatch(updatePreferences({ isPushPromptDismissed: true }))}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingBottom: 2 },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});
