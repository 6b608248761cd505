import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconBox from './IconBox.js';

/** The layout of every empty, error and unavailable state. `children` are further buttons. */
export default function StateMessage({
  icon,
  tone = 'primary',
  title,
  message,
  isAnnounced,
  actionLabel,
  onAction,
  children,
}) {
  useAnnouncement(isAnnounced && title);

  return (
    <View style={styles.container}>
      <IconBox icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="header" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>
        {onAction && (
          <Button
            label={actionLabel}
            variant={tone === 'primary' ? 'primary' : 'secondary'}
            onPress={onAction}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  title: { marginTop: 16, marginBottom: 6 },
  actions: { minWidth: 200, gap: 10, marginTop: 20 },
});
