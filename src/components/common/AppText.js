import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { MaxFontScaleContext } from '../../theme/fontScale.js';
import { useTheme } from '../../theme/theme.js';
import { TEXT_STYLES } from '../../theme/typography.js';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'sectionLabel'];
// Text grows with the system setting up to this size, so large figures grow less than body text.
const MAX_FONT_SIZE = 44;

/** `variant` names a text style and `color` a theme color. */
export default function AppText({
  variant = 'body',
  color,
  isTabular,
  isCentered,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize,
  );

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[variant],
        { color: colors[colorName] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
