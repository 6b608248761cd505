import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { sumNumbers } from '../../../domain/collections.js';
import { TONES } from '../../theme/colors.js';
import { useTheme } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import MemberPhoto from './MemberPhoto.js';

const AVATAR_TONES = ['accent', 'success', 'primary', 'warning'];
const PHOTO_PROPS = { accessibilityLabel: '', style: StyleSheet.absoluteFill };

function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

function getTone({ displayName, isDeleted }) {
  if (isDeleted) return TONES.neutral;
  const checksum = sumNumbers([...displayName].map((character) => character.codePointAt(0)));
  return TONES[AVATAR_TONES[checksum % AVATAR_TONES.length]];
}

/** `person` is a member or a profile. Decorative: the surrounding control names the person. */
export default function Avatar({ person, size = 34 }) {
  const { colors } = useTheme();
  const tone = getTone(person);
  const imageUrl = person.avatarUrl ?? person.avatarThumbnailUrl;
  const fontSize = Math.max(size * 0.36, 11);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[tone.tint] },
      ]}
    >
      {person.isDeleted ? (
        <Icon name="person" size={size / 2} color={tone.text} />
      ) : (
        <AppText
          variant="badge"
          color={tone.text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitials(person.displayName)}
        </AppText>
      )}
      {Boolean(imageUrl) && <Image source={imageUrl} {...PHOTO_PROPS} />}
      {person.hasPhoto && <MemberPhoto member={person} {...PHOTO_PROPS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
