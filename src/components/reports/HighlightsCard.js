import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';

export default function HighlightsCard({ highlights }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="flash-outline" size={15} color="primaryText" />
        <AppText role="heading" variant="sectionLabel" color="primaryText">
          Highlights
        </AppText>
      </View>
      {highlights.map((highlight) => (
        <AppText key={highlight}>{highlight}</AppText>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
