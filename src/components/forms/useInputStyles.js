import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { INPUT_TEXT_STYLE } from '../../theme/typography.js';

/** The box that text fields and picker fields share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  // Not faded like other disabled controls, because its value must stay readable.
  locked: { opacity: 1, borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  invalid: { borderColor: colors.dangerText, outlineColor: colors.dangerText },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  wrapping: { alignSelf: 'center' },
  value: { flex: 1, minWidth: 0, paddingVertical: 8 },
}));
