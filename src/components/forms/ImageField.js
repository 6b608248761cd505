import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import TextButton from '../common/TextButton.js';
import Touchable from '../common/Touchable.js';
import ImageProgress from '../images/ImageProgress.js';
import Thumbnail from '../images/Thumbnail.js';
import FieldFrame, { useFormField } from './FieldFrame.js';

/** A field whose value is an image id. `imageUpload` comes from useImageUpload. */
export default function ImageField({ name, label, isOptional, imageUpload }) {
  const styles = useStyles();
  const { value: imageId, error, setValue } = useFormField(name);
  const { pickedImage, isEncoding, isUploading, pickNewImage } = imageUpload;

  async function handlePress() {
    const newImageId = await pickNewImage();
    if (newImageId) setValue(newImageId);
  }

  const removeButton = isOptional && imageId && !isUploading && (
    <TextButton label="Remove" color="dangerText" onPress={() => setValue(null)} />
  );

  return (
    <FieldFrame label={label} labelAction={removeButton} error={error}>
      <View>
        {imageId ? (
          <Touchable
            aria-label="Replace image"
            onPress={handlePress}
            style={[styles.box, error && styles.invalid]}
          >
            <Thumbnail
              imageId={imageId}
              localDataUrl={pickedImage?.thumbnail}
              style={styles.thumbnail}
            />
            <Badge label="Replace" icon="swap-horizontal" tone="primary" style={styles.badge} />
          </Touchable>
        ) : (
          <Touchable
            onPress={handlePress}
            style={[styles.box, styles.empty, error && styles.invalid]}
          >
            <IconBox icon="images-outline" size={40} />
            <AppText variant="rowTitle" color="primaryText" isCentered>
              Choose from library
            </AppText>
          </Touchable>
        )}
        {isEncoding && <ImageProgress message="Preparing image…" />}
        {isUploading && <ImageProgress message="Uploading image…" />}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  empty: { alignItems: 'center', gap: 8, padding: 24, borderStyle: 'dashed' },
  invalid: { borderColor: colors.dangerText },
  thumbnail: { height: 200 },
  badge: { position: 'absolute', right: SPACING.gap, bottom: SPACING.gap },
}));
