import { ThemeContext, THEMES, useTheme } from '../../theme/theme.js';

/** Wraps the content of a row, so that its avatars and badges stay visible while it `isSelected`. */
export default function SelectionTheme({ isSelected, children }) {
  const theme = useTheme();
  // Inside a selected card, `theme` is already a selection theme.
  const { selectionTheme } = theme.isDark ? THEMES.dark : THEMES.light;

  return <ThemeContext value={isSelected ? selectionTheme : theme}>{children}</ThemeContext>;
}
