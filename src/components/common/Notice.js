import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { TONES } from '../../theme/colors.js';
import { RADII } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import TextButton from './TextButton.js';

/** An inline explanation. One with the `danger` tone is also announced. */
export default function Notice({ message, tone = 'neutral', icon, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError && message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')}
        size={18}
        color={text}
      />
      <View style={styles.content}>
        <AppText
          role={isError ? 'alert' : undefined}
          variant="secondary"
          color={text}
          style={styles.message}
        >
          {message}
        </AppText>
        {onAction && (
          <TextButton
            label={actionLabel}
            color={tone === 'neutral' ? 'primaryText' : text}
            onPress={onAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  message: { flexGrow: 1, flexBasis: '60%', minWidth: 0, paddingVertical: 11 },
});
