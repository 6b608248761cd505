import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Thumbnail from '../images/Thumbnail.js';

export default function DesignTile({ designItem, caption, isSelected, onPress }) {
  const styles = useStyles();

  return (
    <Card
      aria-label={`${designItem.title}, ${caption}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Thumbnail imageId={designItem.imageId} isCropped style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {designItem.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  thumbnail: { aspectRatio: 1 },
  text: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
