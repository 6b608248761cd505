import { View } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles, ThemeContext, useTheme } from '../../theme/theme.js';

/** A dark card. Its children get a matching palette, so ordinary components work inside it. */
export default function HeroCard({ children, style }) {
  const styles = useStyles();
  const { heroTheme, isDark } = useTheme();

  return (
    <View style={[styles.card, isDark && styles.outlined, style]}>
      <ThemeContext value={heroTheme}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: 17,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.hero,
    backgroundColor: colors.hero,
  },
  outlined: { borderColor: colors.border },
}));
