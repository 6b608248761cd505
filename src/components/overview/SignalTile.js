import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors.js';
import { useTheme } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';

const TINTED_TONES = ['warning', 'danger'];

export default function SignalTile({ label, singularLabel, count, icon, tone, onPress }) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const isTinted = TINTED_TONES.includes(tone);
  const textColor = isTinted ? text : undefined;

  return (
    <Card
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[
        styles.tile,
        isTinted && { backgroundColor: colors[tint], borderColor: colors[tint] },
      ]}
    >
      <View style={styles.row}>
        <AppText variant="tileFigure" color={textColor}>
          {count}
        </AppText>
        <Icon name={icon} color={text} />
      </View>
      <AppText variant="secondary" color={textColor}>
        {count === 1 ? singularLabel : label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
