import { ThemeContext, useTheme } from '../../theme/theme.js';

/** Wraps the content of a row, so that its avatars and badges stay visible while it `isSelected`. */
export default function SelectionTheme({ isSelected, children }) {
  const theme = useTheme();
  return <ThemeContext value={isSelected ? theme.selectionTheme : theme}>{children}</ThemeContext>;
}
