import { Text } from 'react-native';
import { decodeMentions } from '../../../domain/mentions.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { createThemedStyles } from '../../theme/theme.js';
import { FONTS } from '../../theme/typography.js';
import AppText from '../common/AppText.js';

/** Draws the `segments` of parseMessageBody. `isOwn` selects the colors for a blue bubble. */
export default function MessageText({ segments, isOwn, isEdited, getMember }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const accentStyle = !isOwn && styles.accent;

  function renderSegment({ type, value }, index) {
    if (type === 'text') return value;
    if (type === 'link') {
      return (
        <Text
          key={index}
          role="link"
          onPress={() => openUrl(value)}
          style={[styles.link, accentStyle]}
        >
          {value}
        </Text>
      );
    }
    if (type === 'mention') {
      return (
        <Text key={index} style={[styles.mention, accentStyle]}>
          @{getMember(value).displayName}
        </Text>
      );
    }
    return (
      <Text key={index} style={[styles.code, isOwn && styles.ownCode]}>
        {decodeMentions(value, getMember)}
      </Text>
    );
  }

  return (
    <AppText color={isOwn ? 'onPrimary' : 'text'}>
      {segments.map(renderSegment)}
      {isEdited && <Text style={[styles.edited, !isOwn && styles.secondary]}> (edited)</Text>}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  accent: { color: colors.primaryText },
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: FONTS.semibold },
  code: { fontFamily: FONTS.monospace, fontSize: 13, backgroundColor: colors.surfaceMuted },
  ownCode: { backgroundColor: colors.backdrop },
  edited: { fontSize: 12 },
  secondary: { color: colors.textSecondary },
}));
