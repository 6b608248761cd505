import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import ImagePreview from '../images/ImagePreview.js';
import DesignSpec from './DesignSpec.js';

/** The zoomable image, with its spec beneath it on a phone and beside it on a tablet. */
export default function DesignPreview({ designItem }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet, hasLargeText } = useLayoutClass();
  const bottomSpecStyle = hasLargeText ? styles.tallBottomSpec : styles.bottomSpec;
  const { imageId, title } = designItem;

  return (
    <View style={[styles.container, isTablet && styles.tabletContainer]}>
      <ImagePreview
        imageId={imageId}
        label={title}
        onExpand={() => navigation.navigate('ImageViewer', { imageId, title })}
      />
      <View style={[styles.spec, isTablet ? styles.sideSpec : bottomSpecStyle]}>
        <DesignSpec designItem={designItem} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  tabletContainer: {
    flexDirection: 'row',
    margin: SPACING.gutter,
    marginTop: 4,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  spec: { backgroundColor: colors.surface },
  sideSpec: { width: 280, borderLeftWidth: 1, borderColor: colors.border },
  bottomSpec: { maxHeight: '30%' },
  tallBottomSpec: { maxHeight: '50%' },
}));
