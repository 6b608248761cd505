import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';

export default function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText role="heading" variant="sectionLabel" color="dangerText">
        New
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 14 },
  line: { flex: 1, height: 1, backgroundColor: colors.danger },
}));
