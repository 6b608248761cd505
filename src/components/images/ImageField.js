import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import TextButton from '../common/TextButton.js';
import Touchable from '../common/Touchable.js';
import FieldFrame, { useFormField } from '../forms/FieldFrame.js';
import ImageProgress from './ImageProgress.js';
import Thumbnail from './Thumbnail.js';

/** A field whose value is an image id. `imageUpload` comes from useImageUpload. */
export default function ImageField({ name, label, isOptional, imageUpload }) {
  const styles = useStyles();
  const { value: imageId, error, setValue } = useFormField(name);
  const { pickedImage, progress, isUploading, pickNewImage } = imageUpload;
  const boxStyle = [styles.box, error && styles.invalid];

  async function handlePress() {
    const newImageId = await pickNewImage();
    if (newImageId) setValue(newImageId);
  }

  function renderContent() {
    const thumbnail = (
      <Thumbnail imageId={imageId} localDataUrl={pickedImage?.thumbnail} style={styles.thumbnail} />
    );
    if (progress) {
      return (
        <View style={[boxStyle, styles.filled]}>
          {isUploading && thumbnail}
          <ImageProgress progress={progress} />
        </View>
      );
    }
    if (imageId) {
      return (
        <Touchable
          aria-label="Replace image"
          onPress={handlePress}
          style={[boxStyle, styles.filled]}
        >
          {thumbnail}
          <Badge label="Replace" icon="swap-horizontal" tone="primary" style={styles.badge} />
        </Touchable>
      );
    }
    return (
      <Touchable onPress={handlePress} style={[boxStyle, styles.empty]}>
        <IconBox icon="images-outline" size={40} />
        <AppText variant="rowTitle" color="primaryText" isCentered>
          Choose from library
        </AppText>
      </Touchable>
    );
  }

  const removeButton = isOptional && imageId && !progress && (
    <TextButton label="Remove" color="dangerText" onPress={() => setValue(null)} />
  );

  return (
    <FieldFrame label={label} labelAction={removeButton} error={error}>
      {renderContent()}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  filled: { minHeight: 200 },
  empty: { alignItems: 'center', gap: 8, padding: 24, borderStyle: 'dashed' },
  invalid: { borderColor: colors.dangerText },
  thumbnail: { flexGrow: 1 },
  badge: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    backgroundColor: colors.surface,
  },
}));
