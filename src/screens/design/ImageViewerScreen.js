import { View } from 'react-native';
import Screen from '../../components/common/Screen.js';
import ImagePreview from '../../components/images/ImagePreview.js';
import { useBottomInset } from '../../hooks/useContentInsets.js';
import { createThemedStyles } from '../../theme/theme.js';

export default function ImageViewerScreen({ route }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { imageId, title = 'Image' } = route.params;

  return (
    <Screen isFullBleed title={title}>
      <View style={[styles.container, { paddingBottom }]}>
        <ImagePreview imageId={imageId} label={title} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.terminal },
}));
