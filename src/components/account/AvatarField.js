import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useImagePicker } from '../../hooks/useImagePicker.js';
import Avatar from '../common/Avatar.js';
import Button from '../common/Button.js';
import TextButton from '../common/TextButton.js';

// The lengths are those of firestore.rules. The thumbnail is copied to every membership.
const AVATAR_LIMITS = {
  avatarUrl: { maxPixelCount: 512 * 512, maxLength: 100_000 },
  avatarThumbnailUrl: { maxPixelCount: 192 * 192, maxLength: 8000 },
};
const NO_AVATAR = { avatarUrl: null, avatarThumbnailUrl: null };

export default function AvatarField() {
  const { values, setValues } = useFormikContext();
  const { pickImage, isEncoding } = useImagePicker();

  function setAvatar(avatarFields) {
    setValues((currentValues) => ({ ...currentValues, ...avatarFields }));
  }

  async function handlePick() {
    const dataUrls = await pickImage({ isSquare: true, limitsByName: AVATAR_LIMITS });
    if (dataUrls) setAvatar(dataUrls);
  }

  return (
    <View style={styles.row}>
      <Avatar person={values} size={80} />
      <View style={styles.buttons}>
        <Button
          label={values.avatarUrl ? 'Change photo' : 'Add photo'}
          icon="image-outline"
          variant="secondary"
          isLoading={isEncoding}
          onPress={handlePick}
          style={styles.pickButton}
        />
        {values.avatarUrl && (
          <TextButton
            label="Remove"
            aria-label="Remove photo"
            color="dangerText"
            onPress={() => setAvatar(NO_AVATAR)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  pickButton: { maxWidth: '100%' },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
});
